import type { ReactNode } from 'react'

import DateField from '@/components/DateField'
import OptionRow from '@/components/OptionRow'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'
import { getToday } from '@/utils/dates'

import type { PriceStart } from './priceFormSchema'
import TimeField from './TimeField'

interface PriceStartFieldProps {
  value: PriceStart
  timeZone: string
  errorText: string | undefined
  onChange: (value: PriceStart) => void
}

const PriceStartField = ({ value, timeZone, errorText, onChange }: PriceStartFieldProps): ReactNode => (
  <>
    <SectionTitle title={t('locations.price.start')} />
    <OptionRow
      icon="flash-outline"
      label={t('locations.price.now')}
      description={t('locations.price.nowHelp')}
      isSelected={!value.isScheduled}
      onPress={() => onChange({ ...value, isScheduled: false })}
    />
    <OptionRow
      icon="calendar-clock"
      label={t('locations.price.later')}
      description={t('locations.price.laterHelp')}
      isSelected={value.isScheduled}
      onPress={() => onChange({ ...value, isScheduled: true })}
    />
    {value.isScheduled && (
      <>
        <DateField
          label={t('locations.price.date')}
          value={value.date}
          minimumDate={getToday(timeZone)}
          onChange={(date) => onChange({ ...value, date })}
        />
        <TimeField
          label={t('locations.price.time')}
          value={value.time}
          helperText={t('locations.price.zoneHelp', { timeZone })}
          errorText={errorText}
          onChange={(time) => onChange({ ...value, time })}
        />
      </>
    )}
  </>
)

export default PriceStartField
