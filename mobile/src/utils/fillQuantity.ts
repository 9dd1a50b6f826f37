import BigNumber from 'bignumber.js'
import * as z from 'zod'

import { t } from '@/lang/i18n'

import { kilogramsSchema } from './fieldSchemas'
import { formatKilograms } from './quantity'

const MAX_CAPACITY_RATIO = '1.1'

const roundDownToGrams = (kilograms: BigNumber): string => kilograms.decimalPlaces(3, BigNumber.ROUND_DOWN).toFixed()

export const calculateMaxQuantityKg = (cylinderKg: string): string =>
  roundDownToGrams(new BigNumber(cylinderKg).times(MAX_CAPACITY_RATIO))

/** Returns the quantity that `availableMinor` pays for, in whole kilograms if those exceed any fill of the cylinder. */
export const calculateAffordableKg = (availableMinor: number, pricePerKgMinor: number, cylinderKg: string): string => {
  const kilograms = new BigNumber(availableMinor).dividedBy(pricePerKgMinor)
  const wholeKilograms = kilograms.integerValue(BigNumber.ROUND_DOWN)
  return wholeKilograms.isGreaterThan(calculateMaxQuantityKg(cylinderKg))
    ? wholeKilograms.toFixed()
    : roundDownToGrams(kilograms)
}

/** A typed fill quantity: more than zero and at most `maxQuantityKg`. Yields a decimal string. */
export const buildFillQuantitySchema = (maxQuantityKg: string): z.ZodType<string, string> =>
  kilogramsSchema.pipe(
    z
      .string()
      .refine((kilograms) => new BigNumber(kilograms).isGreaterThan(0), t('fill.quantity.zero'))
      .refine(
        (kilograms) => new BigNumber(kilograms).isLessThanOrEqualTo(maxQuantityKg),
        t('fill.quantity.tooLarge', { maximum: formatKilograms(maxQuantityKg) }),
      ),
  )
