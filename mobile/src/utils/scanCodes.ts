export type CodeKind = 'vehicle' | 'arm'

export interface ScannedCode {
  kind: CodeKind
  /** The canonical spelling: `VT:<uuid>`, `ARM:<uuid>` or `7K4M-92QD`. */
  text: string
}

const PAYLOAD_PATTERN = /^(VT|ARM):([\dA-F]{8})([\dA-F]{4})([\dA-F]{4})([\dA-F]{4})([\dA-F]{12})$/
const SHORT_CODE_PATTERN = /^[\dA-HJKMNP-TV-Z]{8}$/

/** Recognises a code without a request, so a wrong code is also reported offline. */
export const parseScannedCode = (input: string): ScannedCode | null => {
  const characters = input.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase()

  const [, prefix, ...uuidGroups] = PAYLOAD_PATTERN.exec(characters) ?? []
  if (prefix) {
    return { kind: prefix === 'VT' ? 'vehicle' : 'arm', text: `${prefix}:${uuidGroups.join('-').toLowerCase()}` }
  }

  // Crockford base 32 reads O as 0, and I and L as 1. Only arm codes start with A.
  const shortCode = characters.replaceAll('O', '0').replace(/[IL]/g, '1')
  if (SHORT_CODE_PATTERN.test(shortCode)) {
    return {
      kind: shortCode.startsWith('A') ? 'arm' : 'vehicle',
      text: `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`,
    }
  }
  return null
}
