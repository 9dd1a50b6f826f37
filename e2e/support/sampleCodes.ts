import sampleCodes from '../../dev/sample-codes.json'

/** Returns the QR payload of a seeded tag or arm. */
export const getSampleCode = (label: string): string => {
  const sampleCode = sampleCodes.find((candidate) => candidate.label === label)
  if (!sampleCode) {
    throw new Error(`no sample code has label=${label}`)
  }
  return sampleCode.payload
}
