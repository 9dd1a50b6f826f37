import { parseScannedCode } from '@/utils/scanCodes'

const UUID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b'

it.each([
  [` vt: ${UUID.toUpperCase()} `, { kind: 'vehicle', text: `VT:${UUID}` }],
  [`arm:${UUID.replaceAll('-', '')}`, { kind: 'arm', text: `ARM:${UUID}` }],
  ['7klm 9oqd', { kind: 'vehicle', text: '7K1M-90QD' }],
  ['atx1-8mb2', { kind: 'arm', text: 'ATX1-8MB2' }],
])('normalises the code %j', (input, expectedCode) => {
  expect(parseScannedCode(input)).toEqual(expectedCode)
})

it.each(['', 'https://example.com', 'VT:123', UUID, '7K4M-92QU'])('does not recognise %j', (input) => {
  expect(parseScannedCode(input)).toBeNull()
})
