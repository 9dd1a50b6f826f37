import { getRandomValues } from 'expo-crypto'
import { customRandom } from 'nanoid'

// Hermes has no global `crypto`, which nanoid's default generator needs.
const getRandomBytes = (byteCount: number): Uint8Array => getRandomValues(new Uint8Array(byteCount))

const generateHex = customRandom('0123456789abcdef', 12, getRandomBytes)
const generateVariant = customRandom('89ab', 1, getRandomBytes)

/** Returns a version 4 UUID that makes a write safe to retry. */
export const generateClientKey = (): string =>
  `${generateHex(8)}-${generateHex(4)}-4${generateHex(3)}-${generateVariant()}${generateHex(3)}-${generateHex(12)}`
