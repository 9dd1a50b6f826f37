import BigNumber from 'bignumber.js'

import { i18n, t } from '@/lang/i18n'

export type QuantityError = 'empty' | 'malformed' | 'tooManyDecimals'

const MAX_DECIMAL_COUNT = 3

/** Parses typed kilograms, with a point or a comma as the decimal mark, into a decimal string. */
export const parseKilograms = (text: string): { kilograms: string } | { error: QuantityError } => {
  const number = text.replace(/kg\s*$/i, '').trim()
  if (number === '') {
    return { error: 'empty' }
  }
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(number)
  if (!match || !/\d/.test(number)) {
    return { error: 'malformed' }
  }
  const [, integerPart = '', fractionPart = ''] = match
  if (fractionPart.length > MAX_DECIMAL_COUNT) {
    return { error: 'tooManyDecimals' }
  }
  return { kilograms: new BigNumber(`0${integerPart}.${fractionPart}0`).toFixed() }
}

/** `1,642` or `10.5`: grouped, without trailing zeros. */
export const formatNumber = (value: string | number): string => i18n.numberToDelimited(new BigNumber(value).toFixed())

/** `10.5 kg` */
export const formatKilograms = (kilograms: string): string => t('common.kilograms', { value: formatNumber(kilograms) })
