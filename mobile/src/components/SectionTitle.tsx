import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout, spacing } from '@/theme/layout'

import Button, { type ButtonProps } from './Button'
import Text from './Text'

interface SectionTitleProps {
  title: string
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>
}

const SectionTitle = ({ title, action }: SectionTitleProps): ReactNode => (
  <View style={[layout.row, action ? styles.withAction : styles.withoutAction]}>
    <Text role="heading" variant="label" color="textMuted" style={layout.fill}>
      {title}
    </Text>
    {action && <Button {...action} variant="text" size="small" style={styles.action} />}
  </View>
)

const styles = StyleSheet.create({
  withoutAction: { marginTop: spacing.xs },
  // The button's touch target extends into the gaps around the title.
  withAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  action: { paddingRight: 0 },
})

export default SectionTitle
