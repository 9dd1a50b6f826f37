import BigNumber from 'bignumber.js'
import getSymbolFromCurrency from 'currency-symbol-map'

import { i18n } from '@/lang/i18n'

export interface Currency {
  code: string
  exponent: number
}

export type AmountError = 'empty' | 'malformed' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge'

export const MAX_AMOUNT_MINOR = 10 ** 13

/** Ungrouped, grouped in thousands (5,250) or grouped the Indian way (1,00,000), then optional decimals. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/

export const convertToMajor = (amountMinor: number, currency: Currency): BigNumber =>
  new BigNumber(amountMinor).shiftedBy(-currency.exponent)

const formatWithUnit = (amountMinor: number, currency: Currency, unit: string): string =>
  i18n.numberToCurrency(convertToMajor(amountMinor, currency).toFixed(), {
    unit,
    precision: currency.exponent,
    format: '%u%n',
    negativeFormat: '-%u%n',
  })

export const getCurrencySymbol = ({ code }: Currency): string => getSymbolFromCurrency(code) ?? `${code} `

/** `₦5,250.00` */
export const formatMoney = (amountMinor: number, currency: Currency): string =>
  formatWithUnit(amountMinor, currency, getCurrencySymbol(currency)).replace('-', '−')

/** `+₦5,250.00` or `−₦5,250.00` */
export const formatSignedMoney = (amountMinor: number, currency: Currency): string =>
  `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`

/** `NGN 5,250.00`, for SMS and receipt printers, which lack most currency symbols. */
export const formatMoneyWithCode = (amountMinor: number, currency: Currency): string =>
  formatWithUnit(amountMinor, currency, `${currency.code} `)

/** `5,250.00`, which `parseAmount` reads back. */
export const formatAmount = (amountMinor: number, currency: Currency): string =>
  formatWithUnit(amountMinor, currency, '')

/** Parses a typed, non-negative amount. A space counts as a group separator. */
export const parseAmount = (text: string, currency: Currency): { amountMinor: number } | { error: AmountError } => {
  const number = text
    .replace(new RegExp(currency.code, 'i'), '')
    .replace(getCurrencySymbol(currency), '')
    .trim()
    .replace(/,?\s+/g, ',')
  if (number === '') {
    return { error: 'empty' }
  }
  if (!/^[\d.,]+$/.test(number) || !/\d/.test(number)) {
    return { error: 'malformed' }
  }
  const match = AMOUNT_PATTERN.exec(number)
  if (!match) {
    return { error: 'ambiguous' }
  }
  const [, integerPart = '', fractionPart = ''] = match
  if (fractionPart.length > currency.exponent) {
    return { error: 'tooManyDecimals' }
  }
  const amountMinor = Number(integerPart.replaceAll(',', '') + fractionPart.padEnd(currency.exponent, '0'))
  return amountMinor > MAX_AMOUNT_MINOR ? { error: 'tooLarge' } : { amountMinor }
}

/** Returns `quantityKg × pricePerKgMinor`, rounded half up, exactly as the server calculates it. */
export const calculateAmountMinor = (quantityKg: string, pricePerKgMinor: number): number =>
  new BigNumber(quantityKg).times(pricePerKgMinor).integerValue(BigNumber.ROUND_HALF_UP).toNumber()
