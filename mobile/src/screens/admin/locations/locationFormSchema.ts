import * as z from 'zod'

import { t } from '@/lang/i18n'
import type { LocationCreate } from '@/services/generated'
import { zLocationCreate } from '@/services/generated/zod.gen'
import { buildAmountSchema, buildTextSchema } from '@/utils/fieldSchemas'
import type { Currency } from '@/utils/money'

type LocationFormInput = Record<keyof LocationCreate, string>

export const buildLocationFormSchema = (currency: Currency): z.ZodType<LocationCreate, LocationFormInput> =>
  z.object({
    name: buildTextSchema(zLocationCreate.shape.name, t('locations.nameRequired')),
    code: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => zLocationCreate.shape.code.safeParse(code).success, t('locations.form.codeInvalid')),
    timeZone: z.string().min(1, t('locations.timeZone.required')),
    pricePerKgMinor: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(buildAmountSchema(currency).nullable()),
  })
