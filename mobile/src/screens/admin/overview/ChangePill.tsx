import type { ReactNode } from 'react'
import { View } from 'react-native'

import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import { formatNumber } from '@/utils/quantity'

interface ChangePillProps {
  changePercent: number
}

const ChangePill = ({ changePercent }: ChangePillProps): ReactNode => {
  if (changePercent === 0) {
    return <StatusPill tone="neutral" label={t('reports.change.flat')} />
  }
  const direction = changePercent > 0 ? 'up' : 'down'
  const percent = formatNumber(Math.abs(changePercent))

  return (
    <View accessible role="img" aria-label={t(`reports.change.${direction}`, { percent })}>
      <StatusPill
        icon={`arrow-${direction}`}
        tone={direction === 'up' ? 'success' : 'error'}
        label={t('reports.change.percent', { percent })}
      />
    </View>
  )
}

export default ChangePill
