/** Joins the non-empty parts with a middle dot: `Truck · today, 08:12`. */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ')

export const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)

/** Returns the first character of the first and last word of `name`. */
export const getInitials = (name: string): string => {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/)
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase()
}
