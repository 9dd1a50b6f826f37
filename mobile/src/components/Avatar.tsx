import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/ColorsContext'
import { radius } from '@/theme/layout'
import { getInitials } from '@/utils/text'

import Text from './Text'

interface AvatarProps {
  name: string
  variant?: 'row' | 'header' | 'large'
}

const Avatar = ({ name, variant = 'row' }: AvatarProps): ReactNode => {
  const colors = useColors()
  const backgroundColor = variant === 'header' ? colors.headerControl : colors.primaryContainer

  return (
    <View aria-hidden style={[styles.circle, variant === 'large' && styles.large, { backgroundColor }]}>
      <Text
        variant={variant === 'large' ? 'title' : 'label'}
        color={variant === 'header' ? 'onHeader' : 'primary'}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  large: { width: 64, height: 64 },
})

export default Avatar
