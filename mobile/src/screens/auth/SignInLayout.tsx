import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Logo from '@/components/Logo'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

// Below this window height the brand takes one row, so that every button stays in view.
const COMPACT_HEIGHT = 740
// Keeps the control under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 2 * size.control + spacing.lg

/** The brand on the header colour, above a panel that holds the form. */
const SignInLayout = ({ children }: PropsWithChildren): ReactNode => {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT

  return (
    <View style={[layout.fill, { paddingTop: insets.top, backgroundColor: colors.header }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[layout.column, styles.brand, isCompact ? layout.row : styles.tallBrand]}>
          <Logo size={isCompact ? 48 : 64} />
          <View style={layout.shrink}>
            <Text variant={isCompact ? 'title' : 'display'} color="onHeader">
              {t('common.appName')}
            </Text>
            <Text variant={isCompact ? 'caption' : 'body'} color="onHeaderMuted">
              {t('auth.tagline')}
            </Text>
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom, backgroundColor: colors.background }]}>
          <View style={[layout.column, styles.form]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: { padding: spacing.xl },
  tallBrand: { gap: spacing.lg, paddingTop: 64, paddingBottom: 40 },
  panel: { flexGrow: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  form: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
})

export default SignInLayout
