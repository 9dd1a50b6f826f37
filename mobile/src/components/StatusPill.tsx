import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Text from './Text'

interface StatusPillProps {
  label: string
  tone: Tone
  icon?: IconName
}

const StatusPill = ({ label, tone, icon }: StatusPillProps): ReactNode => (
  <View style={[styles.pill, { backgroundColor: useColors()[`${tone}Container`] }]}>
    {icon && <Icon name={icon} color={tone} size={15} />}
    <Text variant="small" weight="semibold" color={tone}>
      {label}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
})

export default StatusPill
