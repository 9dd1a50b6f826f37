import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ComponentProps, ReactNode } from 'react'

import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface IconProps {
  name: IconName
  color?: ColorName
  size?: number
}

/** Decorative: the text or control beside it carries the meaning for screen readers. */
const Icon = ({ name, color = 'text', size = 24 }: IconProps): ReactNode => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />
)

export default Icon
