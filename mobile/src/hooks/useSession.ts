import { useMemo } from 'react'

import type { CurrentUser, LocationSummary } from '@/services/generated'
import { getActiveLocation, useSessionStore } from '@/stores/sessionStore'
import type { Currency } from '@/utils/money'

export const useCurrentUser = (): CurrentUser => {
  const user = useSessionStore((session) => session.user)
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user')
  }
  return user
}

/** For the screens of station staff. An Admin has no active location. */
export const useActiveLocation = (): LocationSummary => {
  const location = useSessionStore(getActiveLocation)
  if (!location) {
    throw new Error('useActiveLocation requires a selected location')
  }
  return location
}

export const useCurrency = (): Currency => {
  const { currency, currencyExponent } = useCurrentUser()
  return useMemo(() => ({ code: currency, exponent: currencyExponent }), [currency, currencyExponent])
}
