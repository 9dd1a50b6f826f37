import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import QrCode from '@/components/QrCode'
import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { TagSummary } from '@/services/generated'

interface TagRowProps {
  tag: TagSummary
}

/** A used tag opens its vehicle. */
const TagRow = ({ tag }: TagRowProps): ReactNode => {
  const navigation = useNavigation()
  const { vehicleId } = tag
  const usagePill = tag.revokedAt ? (
    <StatusPill tone="error" label={t('tags.states.replaced')} />
  ) : (
    <StatusPill tone="success" label={t('tags.states.linked')} />
  )

  return (
    <ListRow
      title={tag.shortCode}
      titleVariant="plate"
      leading={<QrCode payload={tag.payload} size={48} />}
      trailing={vehicleId !== null && usagePill}
      hasChevron={vehicleId !== null}
      onPress={vehicleId ? () => navigation.navigate('VehicleDetail', { vehicleId }) : undefined}
    />
  )
}

export default TagRow
