import { skipToken, useQuery } from '@tanstack/react-query'

import type { GetRegNumberAvailabilityData } from '@/services/generated'
import * as RegistrationService from '@/services/RegistrationService'

/** Identifies the form's own vehicle, which is not a duplicate of itself. */
export type OwnVehicle = Omit<GetRegNumberAvailabilityData['query'], 'regNumber'>

/** True until the server reports a duplicate. Without `regNumber` it sends no request. */
export const useRegNumberAvailability = (regNumber: string | undefined, ownVehicle: OwnVehicle): boolean => {
  const { data, isError } = useQuery({
    queryKey: ['vehicles', 'availability', regNumber, ownVehicle],
    queryFn: regNumber ? () => RegistrationService.getRegNumberAvailability({ regNumber, ...ownVehicle }) : skipToken,
  })
  return isError || data?.available !== false
}
