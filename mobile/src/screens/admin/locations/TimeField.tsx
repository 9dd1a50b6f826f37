import { parse } from 'date-fns'
import { type ReactNode, useState } from 'react'

import PickerField, { type PickerFieldProps } from '@/components/PickerField'
import { useDevice } from '@/device/DeviceContext'
import { formatTime } from '@/utils/dates'

/** Times are `HH:mm`. */
interface TimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'icon' | 'onPress'> {
  value: string
  onChange: (time: string) => void
}

const TimeField = ({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode => {
  const { DatePicker } = useDevice()
  const [pickerValue, setPickerValue] = useState<Date | null>(null)

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="clock-outline"
        valueText={value}
        onPress={() => setPickerValue(parse(value, 'HH:mm', new Date()))}
      />
      {pickerValue && (
        <DatePicker
          mode="time"
          value={pickerValue}
          onCancel={() => setPickerValue(null)}
          onConfirm={(date) => {
            setPickerValue(null)
            onChange(formatTime(date))
          }}
        />
      )}
    </>
  )
}

export default TimeField
