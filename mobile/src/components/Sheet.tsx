import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import Text from './Text'

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false)

/** VoiceOver skips only the siblings of a modal view, and this one is the navigator's sibling. */
const Container = ({ children }: PropsWithChildren): ReactNode => (
  <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
)

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    accessibilityLabel={t('common.dismiss')}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
  />
)

// The library's own background and handle announce themselves to screen readers as sliders.
const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />
)

const Handle = (): ReactNode => <View style={[styles.handle, { backgroundColor: useColors().outline }]} />

interface SheetProps extends PropsWithChildren {
  title: string
  subtitle?: string
  onClose: () => void
}

/** A bottom sheet that is open while it is mounted. Keep the state of its text inputs in its children. */
const Sheet = ({ title, subtitle, onClose, children }: SheetProps): ReactNode => {
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss()
      return true
    })
    return () => subscription.remove()
  }, [])

  const handleDismiss = (): void => {
    // An unmounted sheet reports the end of its closing animation too, when the next one may be open.
    if (modalRef.current) {
      onClose()
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.column, styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: radius.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
})

export default Sheet
