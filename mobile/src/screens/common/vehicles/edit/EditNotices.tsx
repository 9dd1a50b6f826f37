import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { FieldChange, VehicleDetail } from '@/services/generated'
import { formatFieldChange } from '@/utils/fieldChanges'

interface EditNoticesProps {
  vehicle: VehicleDetail
  reloadedChanges: FieldChange[] | null
}

const EditNotices = ({ vehicle, reloadedChanges }: EditNoticesProps): ReactNode => {
  const currency = useCurrency()
  const reason = vehicle.rejectReason ?? vehicle.suspendReason
  const changeLines = reloadedChanges?.map((change) =>
    t('registration.edit.otherChange', formatFieldChange(change, currency)),
  )

  return (
    <>
      {changeLines && (
        <Banner tone="info" text={[t('registration.edit.reloaded'), ...changeLines].join('\n')} isAnnounced />
      )}
      {reason !== null && (
        <Banner
          tone="error"
          text={t('registration.edit.statusReason', { status: t(`common.vehicleStatuses.${vehicle.status}`), reason })}
        />
      )}
    </>
  )
}

export default EditNotices
