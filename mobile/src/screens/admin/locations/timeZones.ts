// Hermes has no `Intl.supportedValuesOf`, so the zones come from a package.
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb'
import { fromZonedTime } from 'date-fns-tz'

import { formatTime } from '@/utils/dates'
import { removeDiacritics } from '@/utils/diacritics'

const splitWords = (text: string): string[] =>
  removeDiacritics(text)
    .toLowerCase()
    .split(/[\s,./_'’-]+/)
    .filter(Boolean)

/** Finds a zone by its IANA name, or by an alias that a phone may report, such as `Asia/Calcutta`. */
export const findTimeZone = (name: string): RawTimeZone | undefined =>
  rawTimeZones.find((zone) => zone.name === name) ?? rawTimeZones.find((zone) => zone.group.includes(name))

/** Matches word prefixes. Matches by country come first, then by main city, then by IANA name. */
export const searchTimeZones = (searchText: string): RawTimeZone[] => {
  const prefixes = splitWords(searchText)
  const hasAllPrefixes = (...names: string[]): boolean => {
    const words = splitWords(names.join(' '))
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
  }
  const zones = rawTimeZones.filter((zone) => hasAllPrefixes(zone.countryName, ...zone.mainCities, ...zone.group))
  const cityMatches = zones.filter((zone) => hasAllPrefixes(...zone.mainCities))
  const countryMatches = zones.filter((zone) => splitWords(zone.countryName).join(' ').startsWith(prefixes.join(' ')))
  return [...new Set([...countryMatches, ...cityMatches, ...zones])]
}

/** Returns the instant of `date` and `time` (`HH:mm`) in `timeZone`, or null if daylight saving skips that time. */
export const parseZonedTime = (date: string, time: string, timeZone: string): Date | null => {
  const instant = fromZonedTime(`${date}T${time}`, timeZone)
  return formatTime(instant, timeZone) === time ? instant : null
}
