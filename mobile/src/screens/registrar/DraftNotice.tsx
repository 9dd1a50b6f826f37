import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import { useActiveLocation, useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { Draft } from '@/stores/draftStore'
import { getUnsentFileNames } from '@/utils/formPhotos'

interface DraftNoticeProps {
  draft: Draft
  onMove: (locationId: string) => void
}

/** Explains a draft that is partly sent, or that was started at another location. */
const DraftNotice = ({ draft, onMove }: DraftNoticeProps): ReactNode => {
  const activeLocation = useActiveLocation()
  const draftLocation = useCurrentUser().locations.find(({ id }) => id === draft.values.locationId)

  if (draft.vehicleId) {
    const count = getUnsentFileNames(draft.photos).length
    return count > 0 && <Banner tone="info" text={t('registration.form.unsentPhotos', { count })} />
  }
  return (
    draftLocation?.id !== activeLocation.id && (
      <Banner
        tone={draftLocation ? 'info' : 'warning'}
        icon="map-marker-outline"
        text={
          draftLocation
            ? t('registration.form.otherLocation', { name: draftLocation.name })
            : t('registration.form.lostLocation')
        }
        action={{ label: t('registration.form.moveHere'), onPress: () => onMove(activeLocation.id) }}
      />
    )
  )
}

export default DraftNotice
