import type { UseFormReturn } from 'react-hook-form'

import type { VehicleFields, VehicleFormValues } from '@/services/vehicleForm'

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleFields>
