import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { size } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

export interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
}

const IconButton = ({ icon, label, onPress, color }: IconButtonProps): ReactNode => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} color={color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { width: size.touchTarget, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
