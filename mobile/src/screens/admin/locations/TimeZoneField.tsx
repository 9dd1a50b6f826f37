import { type ReactNode, useState } from 'react'

import PickerField from '@/components/PickerField'
import Sheet from '@/components/Sheet'
import { t } from '@/lang/i18n'
import { joinDetails } from '@/utils/text'

import { findTimeZone } from './timeZones'
import TimeZoneSearch from './TimeZoneSearch'

interface TimeZoneFieldProps {
  /** An IANA name, or empty. */
  value: string
  errorText: string | undefined
  onChange: (name: string) => void
}

const TimeZoneField = ({ value, errorText, onChange }: TimeZoneFieldProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)

  const selectTimeZone = (name: string): void => {
    setIsOpen(false)
    onChange(name)
  }

  return (
    <>
      <PickerField
        label={t('locations.timeZone.label')}
        valueText={value ? joinDetails(findTimeZone(value)?.countryName, value) : undefined}
        helperText={t('locations.timeZone.help')}
        errorText={errorText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('locations.timeZone.label')} onClose={() => setIsOpen(false)}>
          <TimeZoneSearch selectedName={value} onSelect={selectTimeZone} />
        </Sheet>
      )}
    </>
  )
}

export default TimeZoneField
