import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { Button, Dialog, Portal } from 'react-native-paper'

import type { DatePickerProps } from '@/device/Device'
import { t } from '@/lang/i18n'
import { radius, spacing } from '@/theme/layout'

/** Android presents its own dialog. It is opened once, because opening it again resets the user's selection. */
const AndroidDatePicker = ({ onConfirm, onCancel, ...pickerProps }: DatePickerProps): ReactNode => {
  const { mode } = pickerProps
  const handleConfirm = useEffectEvent(onConfirm)
  const handleCancel = useEffectEvent(onCancel)
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}

/** iOS renders an inline control, so the dialog and its buttons are supplied here. */
const IosDatePicker = ({ value, onConfirm, onCancel, ...pickerProps }: DatePickerProps): ReactNode => {
  const [selectedDate, setSelectedDate] = useState(value)

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          style={styles.picker}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
        <Dialog.Actions>
          <Button onPress={onCancel}>{t('common.cancel')}</Button>
          <Button onPress={() => onConfirm(selectedDate)}>{t('common.done')}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet, marginHorizontal: spacing.sm },
  picker: { alignSelf: 'center' },
})

export default Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker
