import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import OptionRow from '@/components/OptionRow'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import type { ReceiptFilters } from '@/hooks/useReceipts'
import { useCurrentUser } from '@/hooks/useSession'
import { shareApiFile, useShareAction } from '@/hooks/useShareAction'
import { t } from '@/lang/i18n'
import type { ExportReceiptsData } from '@/services/generated'
import { type DateRange, formatDateRange } from '@/utils/dates'
import { getBusinessDate } from '@/utils/reportPeriods'

import { listExportPeriods } from './exportPeriods'

interface ReceiptExportSheetProps {
  filters: ReceiptFilters
  filterRange: DateRange | undefined
  onClose: () => void
}

const ReceiptExportSheet = ({ filters, filterRange, onClose }: ReceiptExportSheetProps): ReactNode => {
  const { locations } = useCurrentUser()
  const exportedLocations = locations.filter(({ id }) => !filters.locationId || id === filters.locationId)
  const timeZones = exportedLocations.map(({ timeZone }) => timeZone)
  const periods = listExportPeriods(getBusinessDate(useCurrentTime(), timeZones), filterRange)
  const [selectedPeriod, setSelectedPeriod] = useState(periods[0])

  const exportAction = useShareAction(async (sharing) => {
    const { range } = selectedPeriod
    const route: ExportReceiptsData = { url: '/receipts.csv', query: { ...filters, ...range } }
    await shareApiFile(sharing, route, `receipts-${range.startDate}-to-${range.endDate}.csv`)
    onClose()
  })

  return (
    <Sheet title={t('receipts.export.title')} subtitle={t('receipts.export.description')} onClose={onClose}>
      {periods.map((period) => (
        <OptionRow
          key={period.name}
          label={t(`receipts.export.periods.${period.name}`)}
          description={formatDateRange(period.range)}
          isSelected={period.name === selectedPeriod.name}
          onPress={() => setSelectedPeriod(period)}
        />
      ))}
      {!filterRange && (
        <Text variant="small" color="textMuted">
          {t('receipts.export.otherDates')}
        </Text>
      )}
      <Button icon="tray-arrow-up" label={t('receipts.export.submit')} {...exportAction} />
    </Sheet>
  )
}

export default ReceiptExportSheet
