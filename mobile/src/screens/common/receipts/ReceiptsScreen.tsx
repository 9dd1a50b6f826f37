import { type ReactNode, useState } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import DateRangeChip from '@/components/DateRangeChip'
import FilterChip from '@/components/FilterChip'
import LocationFilterChip from '@/components/LocationFilterChip'
import PagedList from '@/components/PagedList'
import ReceiptRow from '@/components/receipts/ReceiptRow'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import StateView from '@/components/StateView'
import { useReceiptList } from '@/hooks/useReceipts'
import { useSearchText } from '@/hooks/useSearchText'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { PaymentType } from '@/services/generated'
import { zPaymentType } from '@/services/generated/zod.gen'
import { getActiveLocation, useSessionStore } from '@/stores/sessionStore'
import { type DateRange, formatDayHeading } from '@/utils/dates'

import ReceiptExportSheet from './ReceiptExportSheet'

const PAYMENT_OPTIONS = zPaymentType.options.map((value) => ({ value, label: t(`common.paymentTypes.${value}`) }))

/** An Admin filters by location; station staff see their active location. The server limits a Filler to their own. */
const ReceiptsScreen = ({ navigation, route }: HomeScreenProps<'Receipts'>): ReactNode => {
  const isAdmin = useCurrentUser().role === 'admin'
  const activeLocation = useSessionStore(getActiveLocation)
  const search = useSearchText()
  const [range, setRange] = useState<DateRange>()
  const [paymentType, setPaymentType] = useState<PaymentType>()
  const [filterLocationId, setFilterLocationId] = useState<string>()
  const [isExportOpen, setIsExportOpen] = useState(false)

  const voided = route.params?.voided
  const locationId = isAdmin ? filterLocationId : activeLocation?.id
  const filters = { q: search.q, locationId, paymentType, voided, ...range }
  const isFiltered = [search.q, range, paymentType, voided, filterLocationId].some(Boolean)
  const query = useReceiptList(filters, { isPersisted: !isFiltered })

  return (
    <Screen
      title={t('common.destinations.receipts')}
      showsLocation={!isAdmin}
      action={{ icon: 'tray-arrow-up', label: t('receipts.export.title'), onPress: () => setIsExportOpen(true) }}
    >
      <PagedList
        query={query}
        errorTitle={t('receipts.history.loadError')}
        isFiltered={isFiltered}
        toolbar={
          <>
            <SearchField placeholder={t('receipts.history.search')} value={search.text} onChangeText={search.setText} />
            <ChipRow>
              <DateRangeChip range={range} onChange={setRange} onClear={() => setRange(undefined)} />
              <FilterChip
                label={t('receipts.fields.payment')}
                options={PAYMENT_OPTIONS}
                value={paymentType}
                onChange={setPaymentType}
              />
              <Chip
                role="checkbox"
                label={t('receipts.statuses.void')}
                icon={voided ? 'check' : undefined}
                isSelected={voided}
                onPress={() => navigation.setParams({ voided: voided ? undefined : true })}
              />
              {isAdmin && <LocationFilterChip locationId={filterLocationId} onChange={setFilterLocationId} />}
            </ChipRow>
          </>
        }
        emptyState={
          <StateView
            icon="receipt-text-outline"
            title={t('receipts.history.emptyTitle')}
            message={t('receipts.history.emptyMessage')}
          />
        }
        getSectionTitle={(receipt) => formatDayHeading(receipt.at, receipt.timeZone)}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} isGroupedByDay />}
      />
      {isExportOpen && (
        <ReceiptExportSheet filters={filters} filterRange={range} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  )
}

export default ReceiptsScreen
