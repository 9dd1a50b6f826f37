/** The rules of the vehicle form, and the conversions between its values and the API's fields. */
import BigNumber from 'bignumber.js'
import * as z from 'zod'

import { t } from '@/lang/i18n'
import { buildTextSchema, kilogramsSchema } from '@/utils/fieldSchemas'
import { buildRegNumberKey, normalizePhone, normalizeRegNumber } from '@/utils/vehicleText'

import type { VehicleSummary } from './generated'
import { zAccountOption, zVehicleCreate } from './generated/zod.gen'

const apiFields = zVehicleCreate.shape

const isCapacityInRange = (kilograms: string): boolean =>
  new BigNumber(kilograms).gte(1) && new BigNumber(kilograms).lte(200)

export const regNumberSchema = z
  .string()
  .overwrite(normalizeRegNumber)
  .min(1, t('registration.validation.regNumberRequired'))
  .regex(/^[A-Z\d-]{3,12}$/, t('registration.validation.regNumberFormat'))
  .refine((regNumber) => buildRegNumberKey(regNumber) !== '', t('registration.validation.regNumberOnlyHyphens'))

export const vehicleFormSchema = z
  .object({
    locationId: z.string(),
    regNumber: regNumberSchema,
    type: apiFields.type,
    makeModel: buildTextSchema(apiFields.makeModel, t('registration.validation.makeModelRequired')),
    cylinderKg: kilogramsSchema.pipe(z.string().refine(isCapacityInRange, t('registration.validation.capacityRange'))),
    cylinderTestDueOn: z.iso.date(t('common.validation.invalid')).nullable(),
    ownerName: buildTextSchema(apiFields.ownerName, t('registration.validation.ownerNameRequired')),
    ownerPhone: z
      .string()
      .overwrite(normalizePhone)
      .min(1, t('registration.validation.phoneRequired'))
      .regex(/^\+?\d{7,15}$/, t('registration.validation.phoneFormat')),
    account: zAccountOption.nullable(),
  })
  .transform(({ account, ...fields }) => ({ ...fields, accountId: account?.id ?? null }))

/** What the user entered, valid or not. */
export type VehicleFormValues = z.input<typeof vehicleFormSchema>

/** Validated values, as the API takes them. */
export type VehicleFields = z.output<typeof vehicleFormSchema>

export const buildEmptyValues = (locationId: string): VehicleFormValues => ({
  locationId,
  regNumber: '',
  type: 'car',
  makeModel: '',
  cylinderKg: '',
  cylinderTestDueOn: null,
  ownerName: '',
  ownerPhone: '',
  account: null,
})

export const getVehicleFields = (vehicle: VehicleSummary): VehicleFields => ({
  locationId: vehicle.locationId,
  regNumber: vehicle.regNumber,
  type: vehicle.type,
  makeModel: vehicle.makeModel,
  cylinderKg: new BigNumber(vehicle.cylinderKg).toFixed(),
  cylinderTestDueOn: vehicle.cylinderTestDueOn,
  ownerName: vehicle.ownerName,
  ownerPhone: vehicle.ownerPhone,
  accountId: vehicle.accountId,
})

export const getFormValues = (vehicle: VehicleSummary): VehicleFormValues => {
  const { accountId: id, ...fields } = getVehicleFields(vehicle)
  const { accountName: name, accountKind: kind } = vehicle
  return { ...fields, account: id && name && kind ? { id, name, kind } : null }
}
