import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { t } from '@/lang/i18n'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'

interface SpinnerProps {
  color?: ColorName
  size?: 'small' | 'large'
}

const Spinner = ({ color = 'primary', size }: SpinnerProps): ReactNode => (
  <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} size={size} />
)

export default Spinner
