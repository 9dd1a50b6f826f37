import type { ReactNode } from 'react'

import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'

import FilterChip from './FilterChip'

interface LocationFilterChipProps {
  locationId: string | undefined
  onChange: (locationId: string | undefined) => void
}

/** Renders nothing for a user with one location. */
const LocationFilterChip = ({ locationId, onChange }: LocationFilterChipProps): ReactNode => {
  const options = useCurrentUser().locations.map(({ id, name }) => ({ value: id, label: name }))

  return (
    options.length > 1 && (
      <FilterChip label={t('common.location')} options={options} value={locationId} onChange={onChange} />
    )
  )
}

export default LocationFilterChip
