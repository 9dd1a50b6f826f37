import { parseISO } from 'date-fns'
import { type ReactNode, useState } from 'react'

import { useDevice } from '@/device/DeviceContext'
import { formatDate, getCalendarDate, getToday } from '@/utils/dates'

import PickerField, { type PickerFieldProps } from './PickerField'

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends Omit<PickerFieldProps, 'valueText' | 'icon' | 'onPress'> {
  value: string | null
  minimumDate?: string
  onChange: (date: string) => void
}

const DateField = ({ value, minimumDate, onChange, ...fieldProps }: DateFieldProps): ReactNode => {
  const { DatePicker } = useDevice()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          value={parseISO(value ?? minimumDate ?? getToday())}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false)
            onChange(getCalendarDate(date))
          }}
        />
      )}
    </>
  )
}

export default DateField
