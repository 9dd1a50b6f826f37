import { fireEvent, screen, within } from '@testing-library/react-native'

/** Waits until the button is enabled, and presses it. */
export const pressButton = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

export const fillField = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export const openTab = async (name: string | RegExp) => {
  fireEvent.press(await screen.findByRole('tab', { name }))
}

/** The drawer opens through animated props, which never reach the test tree, so its items stay hidden. */
export const openDrawerDestination = async (name: string) => {
  const drawerItems = await screen.findAllByRole('tab', { includeHiddenElements: true })
  const drawerItem = drawerItems.find((item) => within(item).queryByText(name, { includeHiddenElements: true }))
  if (!drawerItem) {
    throw new Error(`the drawer has no destination with name=${name}`)
  }
  fireEvent.press(drawerItem)
}

export const scanCode = async (text: string) => {
  fireEvent(await screen.findByTestId('camera'), 'codeScanned', text)
}

export const answerPicker = async (value: Date) => {
  fireEvent(await screen.findByTestId('date-picker', { includeHiddenElements: true }), 'confirm', value)
}
