import type { ReactNode } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import { t } from '@/lang/i18n'
import type { VehicleCounts, VehicleStatus } from '@/services/generated'

/** The statuses that need the registrar's attention come first. */
const STATUSES: VehicleStatus[] = ['rejected', 'pending', 'approved', 'suspended']

interface SubmissionFiltersProps {
  counts: VehicleCounts | undefined
  value: VehicleStatus | undefined
  onChange: (status: VehicleStatus | undefined) => void
}

const SubmissionFilters = ({ counts, value, onChange }: SubmissionFiltersProps): ReactNode => (
  <ChipRow>
    <Chip role="radio" label={t('common.all')} isSelected={value === undefined} onPress={() => onChange(undefined)} />
    {STATUSES.map((status) => {
      const label = t(`common.vehicleStatuses.${status}`)
      const count = counts?.[status]
      return (
        <Chip
          key={status}
          role="radio"
          label={count ? t('registration.submissions.filterWithCount', { label, count }) : label}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      )
    })}
  </ChipRow>
)

export default SubmissionFilters
