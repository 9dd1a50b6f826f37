import type { ComponentType, ReactNode } from 'react'

import { useServerSync } from '@/hooks/useServerSync'
import { useCurrentUser } from '@/hooks/useSession'
import PasswordOfferScreen from '@/screens/auth/PasswordOfferScreen'
import LocationPickerScreen from '@/screens/common/profile/LocationPickerScreen'
import type { Role } from '@/services/generated'
import { getActiveLocation, useSessionStore } from '@/stores/sessionStore'

import AdminNavigator from './AdminNavigator'
import EntryNavigator from './EntryNavigator'
import FillerNavigator from './FillerNavigator'
import InchargeNavigator from './InchargeNavigator'
import RegistrarNavigator from './RegistrarNavigator'
import { Stack, STACK_OPTIONS } from './Stack'

const NAVIGATORS: Record<Role, ComponentType> = {
  admin: AdminNavigator,
  registrar: RegistrarNavigator,
  incharge: InchargeNavigator,
  entry: EntryNavigator,
  filler: FillerNavigator,
}

/** Shows the steps that remain after sign-in, and then the navigator of the user's role. */
const SignedInNavigator = (): ReactNode => {
  useServerSync()
  const { role } = useCurrentUser()
  const isPasswordOffered = useSessionStore((session) => session.isPasswordOffered)
  const needsLocation = useSessionStore(getActiveLocation) === undefined && role !== 'admin'
  const RoleNavigator = NAVIGATORS[role]

  if (!isPasswordOffered && !needsLocation) {
    return <RoleNavigator />
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isPasswordOffered ? (
        <Stack.Screen name="PasswordOffer" component={PasswordOfferScreen} />
      ) : (
        <Stack.Screen name="FirstLocationPicker" component={LocationPickerScreen} />
      )}
    </Stack.Navigator>
  )
}

export default SignedInNavigator
