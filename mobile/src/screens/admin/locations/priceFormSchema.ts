import { isPast } from 'date-fns'
import * as z from 'zod'

import { t } from '@/lang/i18n'
import type { PriceCreate } from '@/services/generated'
import { buildAmountSchema } from '@/utils/fieldSchemas'
import type { Currency } from '@/utils/money'

import { parseZonedTime } from './timeZones'

/** `date` and `time` are in the location's time zone, and apply only if `isScheduled`. */
export interface PriceStart {
  isScheduled: boolean
  date: string
  time: string
}

interface PriceFormInput {
  pricePerKgMinor: string
  effectiveFrom: PriceStart
}

export const buildPriceFormSchema = (currency: Currency, timeZone: string): z.ZodType<PriceCreate, PriceFormInput> =>
  z.object({
    pricePerKgMinor: buildAmountSchema(currency),
    effectiveFrom: z
      .object({ isScheduled: z.boolean(), date: z.string(), time: z.string() })
      .transform(({ isScheduled, date, time }, context) => {
        if (!isScheduled) {
          return null
        }
        const instant = parseZonedTime(date, time, timeZone)
        if (!instant || isPast(instant)) {
          context.addIssue(t(`locations.price.startErrors.${instant ? 'past' : 'skipped'}`))
          return z.NEVER
        }
        return instant.toISOString()
      }),
  })
