import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, spacing } from '@/theme/layout'

import Button from './Button'
import Logo from './Logo'
import ScrollContent from './ScrollContent'
import StateView from './StateView'
import Text from './Text'

interface CrashRecoveryViewProps {
  onRestart: () => void
}

/** Draws its own header, because `Screen` needs the navigator that the crash has unmounted. */
const CrashRecoveryView = ({ onRestart }: CrashRecoveryViewProps): ReactNode => {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  useAnnouncement(t('common.crash.title'))

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <View style={{ paddingTop: insets.top, backgroundColor: colors.header }}>
        <View style={[layout.column, layout.row, styles.header]}>
          <Logo />
          <Text variant="title" color="onHeader">
            {t('common.appName')}
          </Text>
        </View>
      </View>
      <View style={[layout.fill, layout.column]}>
        <ScrollContent footer={<Button label={t('common.crash.restart')} onPress={onRestart} />}>
          <StateView
            icon="alert-circle-outline"
            tone="error"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          />
        </ScrollContent>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})

export default CrashRecoveryView
