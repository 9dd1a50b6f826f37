import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { type Control, useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import Banner from '@/components/Banner'
import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FieldMessage from '@/components/FieldMessage'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { formatLocationName } from '@/utils/locationNames'

import type { UserValues } from './userFormRules'

interface LocationsFieldProps {
  control: Control<UserValues>
}

const LocationsField = ({ control }: LocationsFieldProps): ReactNode => {
  const navigation = useNavigation()
  const { locations } = useCurrentUser()
  const role = useWatch({ control, name: 'role' })
  const { field, fieldState } = useController({ control, name: 'locationIds' })
  const selectedIds = field.value

  const toggleLocation = (locationId: string): void =>
    field.onChange(
      selectedIds.includes(locationId) ? selectedIds.filter((id) => id !== locationId) : [...selectedIds, locationId],
    )

  if (role === 'admin') {
    return <Banner tone="info" text={t('users.form.adminLocations')} />
  }
  if (locations.length === 0) {
    return (
      <Banner
        tone={fieldState.error ? 'error' : 'warning'}
        text={t('users.form.noLocations')}
        action={{ label: t('users.form.addLocation'), onPress: () => navigation.navigate('LocationForm', {}) }}
      />
    )
  }
  return (
    <View>
      <ChipRow wraps>
        {locations.map((location) => (
          <Chip
            key={location.id}
            role="checkbox"
            label={formatLocationName(location)}
            icon={selectedIds.includes(location.id) ? 'check' : undefined}
            isSelected={selectedIds.includes(location.id)}
            onPress={() => toggleLocation(location.id)}
          />
        ))}
      </ChipRow>
      <FieldMessage errorText={fieldState.error?.message} />
    </View>
  )
}

export default LocationsField
