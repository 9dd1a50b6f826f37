import type { UseFormReturn } from 'react-hook-form'

import type { VehicleFields, VehicleFormValues } from '@/services/vehicleFormRules'

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleFields>
