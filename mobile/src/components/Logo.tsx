import type { ReactNode } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'

import { useColors } from '@/theme/ColorsContext'

const FRAME_PATH = 'M3 14V9a6 6 0 0 1 6-6h5M34 3h5a6 6 0 0 1 6 6v5M45 34v5a6 6 0 0 1-6 6h-5M14 45H9a6 6 0 0 1-6-6v-5'
const FLAME_PATH = 'M25 9c1 7 10 11 10 19a11 11 0 0 1-22 0c0-4 2-7 5-9 0 3 1 4 2 5 0-6 1-11 5-15z'

interface LogoProps {
  size?: number
}

const Logo = ({ size = 40 }: LogoProps): ReactNode => {
  const { brand, onBrand } = useColors()

  return (
    <Svg width={size} height={size} viewBox="-12 -12 72 72">
      <Rect x={-12} y={-12} width={72} height={72} rx={19} fill={brand} />
      <Path d={FRAME_PATH} fill="none" stroke={onBrand} strokeWidth={4} strokeLinecap="round" />
      <Path d={FLAME_PATH} fill={onBrand} />
    </Svg>
  )
}

export default Logo
