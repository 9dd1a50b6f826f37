import type { ReactNode } from 'react'

import Button from '@/components/Button'
import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import { useCountSnapshot } from '@/hooks/useHandovers'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { getErrorText } from '@/services/ApiError'
import { showToast } from '@/utils/toast'

import CashCountForm from './CashCountForm'

const CashCountScreen = ({ navigation, route }: StackScreenProps<'CashCount'>): ReactNode => {
  const query = useCountSnapshot(route.params)

  const refetchSnapshot = async (): Promise<void> => {
    const { data: snapshot, error } = await query.refetch()
    if (error) {
      showToast(getErrorText(error), 'error')
    } else if (snapshot) {
      showToast(t('errors.handover_changed'), 'error')
    }
  }

  return (
    <Screen title={t('handovers.count.title')} subtitle={query.data?.locationName}>
      {query.data ? (
        // Outside `QueryView`, whose offline banner would offer to refetch the snapshot during the count.
        <CashCountForm
          snapshot={query.data}
          onSnapshotStale={refetchSnapshot}
          onRecorded={(handoverId) => navigation.replace('HandoverDetail', { handoverId })}
        />
      ) : (
        <QueryView query={query} errorTitle={t('handovers.count.loadError')}>
          {() => (
            <StateView
              icon="cash-check"
              tone="info"
              title={t('handovers.count.emptyTitle')}
              message={t('handovers.count.emptyMessage')}
            >
              <Button label={t('common.close')} onPress={() => navigation.goBack()} />
            </StateView>
          )}
        </QueryView>
      )}
    </Screen>
  )
}

export default CashCountScreen
