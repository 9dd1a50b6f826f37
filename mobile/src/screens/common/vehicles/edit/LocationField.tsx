import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'

import OptionSheet from '@/components/OptionSheet'
import PickerField from '@/components/PickerField'
import type { VehicleForm } from '@/components/vehicleForm/VehicleForm'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'

interface LocationFieldProps {
  form: VehicleForm
}

const LocationField = ({ form: { control } }: LocationFieldProps): ReactNode => {
  const { locations } = useCurrentUser()
  const {
    field: { value: locationId, onChange },
    fieldState,
  } = useController({ control, name: 'locationId' })
  const [isOpen, setIsOpen] = useState(false)
  const label = t('registration.fields.locationId')

  return (
    <>
      <PickerField
        label={label}
        valueText={locations.find(({ id }) => id === locationId)?.name}
        errorText={fieldState.error?.message}
        helperText={t('registration.edit.locationHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={locations.map(({ id, name, active }) => ({
            value: id,
            label: name,
            disabled: !active,
            description: active ? undefined : t('registration.edit.locationClosed'),
          }))}
          selectedValue={locationId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default LocationField
