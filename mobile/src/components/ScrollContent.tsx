import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { type PropsWithChildren, type ReactNode, type Ref, use, useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'

import { useBottomInset } from '@/hooks/useBottomInset'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { layout, spacing } from '@/theme/layout'

import Footer from './Footer'

// Leaves room for the message under the focused field.
const KEYBOARD_CLEARANCE = 56

interface ScrollContentProps extends PropsWithChildren {
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode
  onRefresh?: () => Promise<unknown>
  ref?: Ref<KeyboardAwareScrollViewRef>
}

/** A padded, scrolling screen body that keeps the focused field visible. */
const ScrollContent = ({ footer, onRefresh, ref, children }: ScrollContentProps): ReactNode => {
  const bottomInset = useBottomInset()
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0
  const refreshControl = useRefreshControl(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={layout.fill}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
})

export default ScrollContent
