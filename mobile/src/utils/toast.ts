import Toast from 'react-native-toast-message'

/** Shows a short message that says what happened. */
export const showToast = (text: string, type: 'success' | 'error' = 'success'): void => {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5000 : 3000 })
}
