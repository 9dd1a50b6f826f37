import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import QrCode from '@/components/QrCode'
import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { ScannedTagState, TagSummary } from '@/services/generated'
import type { Tone } from '@/theme/colors'

const TONES: Record<ScannedTagState, Tone> = { unused: 'neutral', linked: 'success', replaced: 'error' }

const getTagState = ({ vehicleId, revokedAt }: TagSummary): ScannedTagState => {
  if (revokedAt) {
    return 'replaced'
  }
  return vehicleId ? 'linked' : 'unused'
}

interface TagRowProps {
  tag: TagSummary
}

/** A used tag opens its vehicle. */
const TagRow = ({ tag }: TagRowProps): ReactNode => {
  const navigation = useNavigation()
  const { vehicleId } = tag
  const state = getTagState(tag)

  return (
    <ListRow
      title={tag.shortCode}
      leading={<QrCode payload={tag.payload} size={48} />}
      trailing={<StatusPill tone={TONES[state]} label={t(`tags.states.${state}`)} />}
      hasChevron={vehicleId !== null}
      onPress={vehicleId ? () => navigation.navigate('VehicleDetail', { vehicleId }) : undefined}
    />
  )
}

export default TagRow
