import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { IconName } from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import Text from '@/components/Text'
import { layout, spacing } from '@/theme/layout'

interface StepHeadingProps extends PropsWithChildren {
  icon: IconName
  title: string
  message: string
}

/** Introduces one step of signing in. It is compact, because the keyboard is usually open below it. */
const StepHeading = ({ icon, title, message, children }: StepHeadingProps): ReactNode => (
  <View style={styles.container}>
    <View style={layout.row}>
      <IconCircle icon={icon} size={48} />
      <Text role="heading" variant="title" style={layout.fill}>
        {title}
      </Text>
    </View>
    <View>
      <Text color="textMuted">{message}</Text>
      {children}
    </View>
  </View>
)

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginVertical: spacing.sm },
})

export default StepHeading
