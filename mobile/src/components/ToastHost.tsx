import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { layout, spacing } from '@/theme/layout'

import Banner from './Banner'

const renderToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode =>
  isVisible && text1 ? (
    <View style={[layout.column, styles.toast]}>
      <Banner tone={type === 'error' ? 'error' : 'success'} text={text1} isAnnounced />
    </View>
  ) : null

/** Shows `showToast` messages over the header, where they cover no content. Taps pass through. */
const ToastHost = (): ReactNode => (
  <Toast config={{ success: renderToast, error: renderToast }} topOffset={useSafeAreaInsets().top + spacing.md} />
)

const styles = StyleSheet.create({
  toast: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
})

export default ToastHost
