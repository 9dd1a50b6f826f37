import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton'
import QueryView from '@/components/QueryView'
import RowGroup from '@/components/RowGroup'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import StateView from '@/components/StateView'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useQueue } from '@/hooks/useQueue'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { Queue, QueueItem } from '@/services/generated'

import QueueRow from './QueueRow'
import QueueSummary from './QueueSummary'

const QueueScreen = ({ navigation }: HomeScreenProps<'Queue'>): ReactNode => {
  const query = useQueue(useActiveLocation().id)
  const now = useCurrentTime()

  const openFill = (item: QueueItem, { pricePerKgMinor }: Queue): void =>
    navigation.navigate('Fill', { item, pricePerKgMinor, cachedAt: query.dataUpdatedAt })

  return (
    <Screen title={t('common.destinations.queue')} showsLocation>
      <QueryView query={query} errorTitle={t('fill.queue.loadError')}>
        {(queue) => (
          <ScrollContent onRefresh={query.refetch}>
            <QueueSummary queue={queue} />
            {queue.items.length === 0 ? (
              <StateView
                icon="car-multiple"
                title={t('fill.queue.emptyTitle')}
                message={t('fill.queue.emptyMessage')}
              />
            ) : (
              <>
                <SectionTitle title={t('fill.queue.waiting', { count: queue.items.length })} />
                <RowGroup>
                  {queue.items.map((item) => (
                    <QueueRow key={item.gateEntry.id} item={item} now={now} onPress={() => openFill(item, queue)} />
                  ))}
                </RowGroup>
              </>
            )}
            <View style={styles.buttonClearance} />
          </ScrollContent>
        )}
      </QueryView>
      <FloatingButton
        icon="qrcode-scan"
        label={t('fill.queue.scanVehicle')}
        onPress={() => navigation.navigate('QueueScan')}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttonClearance: { height: FLOATING_BUTTON_CLEARANCE },
})

export default QueueScreen
