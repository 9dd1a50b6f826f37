import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import type { DatePickerProps } from '@/device/Device'
import DatePicker from '@/device/native/DatePicker'
import ThemeProvider from '@/theme/ThemeProvider'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const INITIAL_DATE = new Date(2030, 0, 15)
const SELECTED_DATE = new Date(2030, 5, 1)
const isAndroid = Platform.OS === 'android'
const onConfirm = jest.fn()
const onCancel = jest.fn()

const buildPicker = (props: Partial<DatePickerProps> = {}) => (
  <ThemeProvider>
    <DatePicker mode="date" value={INITIAL_DATE} onConfirm={onConfirm} onCancel={onCancel} {...props} />
  </ThemeProvider>
)

const getNativeProps = () => ((isAndroid ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock).mock.lastCall[0]

// Like the native dialog, this one holds the selection itself and resets it at every `open`.
let androidSelection: Date | null = null
jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ value }) => {
  androidSelection = value
})
jest.mocked(DateTimePickerAndroid.dismiss).mockImplementation(async () => {
  androidSelection = null
  return true
})

const androidDialog = {
  isOpen: () => androidSelection !== null,
  selectDate: (date: Date) => {
    androidSelection = date
  },
  pressConfirm: () => getNativeProps().onValueChange({}, androidSelection),
  pressCancel: () => getNativeProps().onDismiss(),
}

const iosDialog = {
  isOpen: () => screen.queryByRole('button', { name: 'Done' }) !== null,
  selectDate: (date: Date) => act(() => getNativeProps().onValueChange({}, date)),
  pressConfirm: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
  pressCancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
}

const dialog = isAndroid ? androidDialog : iosDialog

it('opens with the mode, value and minimum date', () => {
  const props = { mode: 'time', value: SELECTED_DATE, minimumDate: INITIAL_DATE } as const

  render(buildPicker(props))

  expect(getNativeProps()).toMatchObject(props)
})

it('confirms the selected date', () => {
  render(buildPicker())

  dialog.selectDate(SELECTED_DATE)
  dialog.pressConfirm()

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]])
})

it('discards the selected date on cancel', () => {
  render(buildPicker())

  dialog.selectDate(SELECTED_DATE)
  dialog.pressCancel()

  expect(onCancel).toHaveBeenCalled()
  expect(onConfirm).not.toHaveBeenCalled()
})

it('keeps the selection when the parent re-renders with a new callback', () => {
  const latestOnConfirm = jest.fn()
  render(buildPicker())
  dialog.selectDate(SELECTED_DATE)

  screen.rerender(buildPicker({ onConfirm: latestOnConfirm }))
  dialog.pressConfirm()

  expect(latestOnConfirm).toHaveBeenCalledWith(SELECTED_DATE)
})

it('closes when it is unmounted', () => {
  render(buildPicker())

  screen.rerender(<ThemeProvider />)

  expect(dialog.isOpen()).toBe(false)
})
