import type { ReactNode } from 'react'
import { View } from 'react-native'

import StepHeading from '@/components/auth/StepHeading'
import OptionRow from '@/components/OptionRow'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { getActiveLocation, selectLocation, useSessionStore } from '@/stores/sessionStore'
import { layout } from '@/theme/layout'

import SignOutButton from './SignOutButton'

const LocationPickerScreen = ({
  navigation,
  route,
}: StackScreenProps<'LocationPicker' | 'FirstLocationPicker'>): ReactNode => {
  const { name, locations } = useCurrentUser()
  const activeLocation = useSessionStore(getActiveLocation)
  const isSignInStep = route.name === 'FirstLocationPicker'
  const sortedLocations = [...locations].sort((first, second) => Number(second.active) - Number(first.active))

  const handleSelect = (locationId: string): void => {
    selectLocation(locationId)
    if (!isSignInStep) {
      navigation.goBack()
    }
  }

  return (
    <Screen title={t('auth.locationPicker.title')} subtitle={name} isModal>
      <ScrollContent footer={isSignInStep && <SignOutButton />}>
        <StepHeading
          icon="map-marker-outline"
          title={t('auth.locationPicker.heading')}
          message={t('auth.locationPicker.message')}
        />
        <View role="radiogroup" aria-label={t('common.location')} style={layout.stack}>
          {sortedLocations.map((location) => (
            <OptionRow
              key={location.id}
              icon={location.active ? 'gas-station-outline' : 'gas-station-off-outline'}
              label={location.name}
              description={location.active ? location.code : t('auth.locationPicker.closed')}
              isSelected={location.id === activeLocation?.id}
              onPress={() => handleSelect(location.id)}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  )
}

export default LocationPickerScreen
