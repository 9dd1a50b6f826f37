import { type ReactNode, useState } from 'react'

import { t } from '@/lang/i18n'
import { addCalendarDays, countRangeDays, type DateRange, getToday } from '@/utils/dates'

import Button from './Button'
import DateField from './DateField'
import Sheet from './Sheet'

const MAX_RANGE_DAYS = 366

const getRangeErrorText = (range: DateRange): string | undefined => {
  const dayCount = countRangeDays(range)
  if (dayCount < 1) {
    return t('common.dates.startAfterEnd')
  }
  return dayCount > MAX_RANGE_DAYS ? t('common.dates.rangeTooLong', { count: MAX_RANGE_DAYS }) : undefined
}

interface DateRangeSheetProps {
  initialRange?: DateRange
  onApply: (range: DateRange) => void
  /** Offers "Any date". */
  onClear?: () => void
  onClose: () => void
}

const DateRangeSheet = ({ initialRange, onApply, onClear, onClose }: DateRangeSheetProps): ReactNode => {
  const [range, setRange] = useState(
    initialRange ?? { startDate: addCalendarDays(getToday(), -6), endDate: getToday() },
  )
  const errorText = getRangeErrorText(range)

  const applyRange = (): void => {
    onClose()
    onApply(range)
  }

  const clearRange = (): void => {
    onClose()
    onClear?.()
  }

  return (
    <Sheet title={t('common.dates.title')} onClose={onClose}>
      <DateField
        label={t('common.dates.start')}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateField
        label={t('common.dates.end')}
        value={range.endDate}
        errorText={errorText}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
      <Button label={t('common.apply')} disabled={errorText !== undefined} onPress={applyRange} />
      {onClear && <Button variant="text" label={t('common.dates.anyDate')} onPress={clearRange} />}
    </Sheet>
  )
}

export default DateRangeSheet
