import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Tone } from '@/theme/colors'
import { spacing } from '@/theme/layout'

import type { IconName } from './Icon'
import IconCircle from './IconCircle'
import Text from './Text'

const SHORT_SCREEN_HEIGHT = 640

interface StateViewProps extends PropsWithChildren {
  icon: IconName
  tone?: Tone
  title: string
  /** What to do next. */
  message: string
}

/** An empty, error or success state, centred in the available space. The children are its actions. */
const StateView = ({ icon, tone, title, message, children }: StateViewProps): ReactNode => {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT

  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={isShortScreen ? 56 : 88} />
      <Text role="heading" variant="title" align="center" style={styles.section}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.section}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  section: { maxWidth: '100%', marginTop: spacing.sm, gap: spacing.sm },
  message: { maxWidth: '100%' },
})

export default StateView
