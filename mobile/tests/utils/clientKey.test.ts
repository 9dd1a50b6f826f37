import * as z from 'zod'

import { generateClientKey } from '@/utils/clientKey'

it('generates a version 4 UUID without a global crypto object', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined })

  expect(z.uuidv4().safeParse(generateClientKey()).success).toBe(true)
})

it('generates a different key each time', () => {
  const keys = Array.from({ length: 100 }, generateClientKey)

  expect(new Set(keys).size).toBe(100)
})
