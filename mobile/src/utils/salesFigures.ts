import BigNumber from 'bignumber.js'

import { i18n, t } from '@/lang/i18n'
import type { SalesTotals } from '@/services/generated'

import { convertToMajor, type Currency } from './money'
import { formatKilograms, formatNumber } from './quantity'
import { joinDetails } from './text'

export const sumSales = (rows: SalesTotals[]): SalesTotals => ({
  amountMinor: rows.reduce((sum, row) => sum + row.amountMinor, 0),
  fillCount: rows.reduce((sum, row) => sum + row.fillCount, 0),
  quantityKg: BigNumber.sum(0, ...rows.map((row) => row.quantityKg)).toFixed(),
})

/** Returns the change in whole percent, or null when `previousMinor` is zero. */
export const calculateChangePercent = (currentMinor: number, previousMinor: number): number | null =>
  previousMinor === 0
    ? null
    : new BigNumber(currentMinor).minus(previousMinor).times(100).div(previousMinor).integerValue().toNumber()

/** `19,721 kg · 1,642 fills` */
export const formatSalesVolume = ({ quantityKg, fillCount }: SalesTotals): string =>
  joinDetails(
    formatKilograms(quantityKg),
    t('reports.fillCount', { count: fillCount, countText: formatNumber(fillCount) }),
  )

/** `1.2M` or `850K`: two significant digits, for chart labels. */
export const formatCompactAmount = (amountMinor: number, currency: Currency): string =>
  i18n.numberToHuman(convertToMajor(amountMinor, currency).toFixed(), {
    precision: 2,
    format: '%n%u',
    units: 'reports.chart.units',
  })
