// Hermes has no `Intl.supportedValuesOf`, so the zones come from a package.
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb'
import { fromZonedTime } from 'date-fns-tz'

import { formatTime, getToday } from './dates'
import { removeDiacritics } from './diacritics'

const splitWords = (text: string): string[] =>
  removeDiacritics(text)
    .toLowerCase()
    .split(/[\s,./_'’-]+/)
    .filter(Boolean)

const listSearchWords = (zone: RawTimeZone): string[] =>
  splitWords([zone.name, zone.countryName, ...zone.mainCities, ...zone.group].join(' '))

/** Finds a zone by its IANA name, or by an alias that a phone may report, such as `Asia/Calcutta`. */
export const findTimeZone = (name: string): RawTimeZone | undefined =>
  rawTimeZones.find((zone) => zone.name === name) ?? rawTimeZones.find((zone) => zone.group.includes(name))

/** Returns the zones where each word of `searchText` starts a word of the name, the country or a main city. */
export const searchTimeZones = (searchText: string): RawTimeZone[] => {
  const prefixes = splitWords(searchText)
  return rawTimeZones.filter((zone) => {
    const words = listSearchWords(zone)
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
  })
}

/** Returns the instant of `date` and `time` (`HH:mm`) in `timeZone`, or null if daylight saving skips that time. */
export const parseZonedTime = (date: string, time: string, timeZone: string): Date | null => {
  const instant = fromZonedTime(`${date}T${time}`, timeZone)
  return formatTime(instant, timeZone) === time ? instant : null
}

/** Returns today's date at the location whose clock is furthest ahead, or on the phone if there is none. */
export const getLatestBusinessDate = (locations: { timeZone: string }[]): string =>
  locations
    .map(({ timeZone }) => getToday(timeZone))
    .sort()
    .at(-1) ?? getToday()
