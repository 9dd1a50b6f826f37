import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { radius } from '@/theme/layout'

import Icon, { type IconName } from './Icon'

interface IconCircleProps {
  icon: IconName
  tone?: Tone
  size?: number
}

const IconCircle = ({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactNode => (
  <View style={[styles.circle, { width: size, height: size, backgroundColor: useColors()[`${tone}Container`] }]}>
    <Icon name={icon} color={tone} size={size / 2} />
  </View>
)

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
})

export default IconCircle
