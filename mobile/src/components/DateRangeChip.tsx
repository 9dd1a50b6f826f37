import { type ReactNode, useState } from 'react'

import { t } from '@/lang/i18n'
import { type DateRange, formatDateRange } from '@/utils/dates'

import Chip from './Chip'
import DateRangeSheet from './DateRangeSheet'

interface DateRangeChipProps {
  range: DateRange | undefined
  onChange: (range: DateRange) => void
  onClear?: () => void
}

const DateRangeChip = ({ range, onChange, onClear }: DateRangeChipProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Chip
        icon="calendar"
        label={range ? formatDateRange(range) : t('common.dates.label')}
        isSelected={range !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          initialRange={range}
          onApply={onChange}
          onClear={range && onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default DateRangeChip
