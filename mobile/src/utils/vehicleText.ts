/** Normalises typed vehicle data by the same rules as the server. */

export const normalizeRegNumber = (text: string): string =>
  text
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toUpperCase()

/** The form in which registration numbers are compared and searched. */
export const buildRegNumberKey = (text: string): string => normalizeRegNumber(text).replaceAll('-', '')

/** Also removes the directional marks U+202A to U+202E, which a number pasted from a contacts app can include. */
export const normalizePhone = (text: string): string => text.replace(/[\s()[\]\-\u2010-\u2015\u202a-\u202e]/g, '')

/** `0800 000 0142`: the last four digits, preceded by groups of three. A single leading digit joins the first group. */
export const formatPhone = (phone: string): string => phone.replace(/(?<=\d\d)(?=(?:\d{3})*\d{4}$)/g, ' ')

export const matchesVehicleSearch = (
  { regNumber, ownerName, ownerPhone }: Record<'regNumber' | 'ownerName' | 'ownerPhone', string>,
  searchText: string,
): boolean => {
  const regNumberKey = buildRegNumberKey(searchText)
  const phoneDigits = normalizePhone(searchText).replace(/^\+/, '')
  return (
    ownerName.toLowerCase().includes(searchText.toLowerCase()) ||
    (regNumberKey !== '' && buildRegNumberKey(regNumber).includes(regNumberKey)) ||
    (phoneDigits !== '' && normalizePhone(ownerPhone).includes(phoneDigits))
  )
}
