import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import SalesTotals from '@/components/handovers/SalesTotals'
import PagedList from '@/components/PagedList'
import QueryPlaceholder from '@/components/QueryPlaceholder'
import ReceiptRow from '@/components/receipts/ReceiptRow'
import Screen from '@/components/Screen'
import SectionTitle from '@/components/SectionTitle'
import { useHandover } from '@/hooks/useHandovers'
import { useReceiptList } from '@/hooks/useReceipts'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { formatDateTime } from '@/utils/dates'

import HandoverCountCard from './HandoverCountCard'

const HandoverDetailScreen = ({ route }: StackScreenProps<'HandoverDetail'>): ReactNode => {
  const { handoverId } = route.params
  const canCorrectFills = useCurrentUser().role !== 'filler'
  const handoverQuery = useHandover(handoverId)
  const receiptsQuery = useReceiptList({ handoverId })
  const handover = handoverQuery.data

  return (
    <Screen title={t('handovers.title')} subtitle={handover?.locationName}>
      {handover ? (
        <PagedList
          query={receiptsQuery}
          errorTitle={t('receipts.history.loadError')}
          onRefresh={handoverQuery.refetch}
          header={
            <>
              <HandoverCountCard handover={handover} />
              {canCorrectFills && handover.correctedDifferenceMinor !== 0 && (
                <Banner tone="info" text={t('handovers.correctionHint')} />
              )}
              <SectionTitle title={t('handovers.sales')} />
              <Card>
                <SalesTotals totals={handover.totals} />
                <Divider dashed />
                <DetailRow
                  label={t('handovers.fields.firstFill')}
                  value={formatDateTime(handover.firstFillAt, handover.timeZone)}
                />
                <DetailRow
                  label={t('handovers.fields.lastFill')}
                  value={formatDateTime(handover.lastFillAt, handover.timeZone)}
                />
              </Card>
              <SectionTitle title={t('common.destinations.receipts')} />
            </>
          }
          renderRow={(receipt) => <ReceiptRow receipt={receipt} />}
        />
      ) : (
        <QueryPlaceholder query={handoverQuery} errorTitle={t('handovers.loadError')} />
      )}
    </Screen>
  )
}

export default HandoverDetailScreen
