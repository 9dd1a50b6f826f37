import type { ReactNode } from 'react'

import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import FigurePairCard from '@/components/station/FigurePairCard'
import Text from '@/components/Text'
import { useTodayGateEntries } from '@/hooks/useGateEntries'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { formatNumber } from '@/utils/quantity'

import GateEntryRow from './GateEntryRow'

const GateTodayScreen = (): ReactNode => {
  const query = useTodayGateEntries(useActiveLocation().id)
  const counts = query.data?.pages[0]?.todayCounts
  const hasOpenEntry = query.data?.pages.some(({ items }) => items.some(({ state }) => state === 'open'))

  return (
    <Screen title={t('common.destinations.today')} showsLocation>
      <PagedList
        query={query}
        errorTitle={t('gate.today.loadError')}
        header={
          counts && (
            <>
              <FigurePairCard
                figures={[
                  { label: t('gate.today.allowed'), value: formatNumber(counts.allowed) },
                  { label: t('gate.today.rejected'), value: formatNumber(counts.rejected) },
                ]}
              />
              {hasOpenEntry && (
                <Text variant="secondary" color="textMuted">
                  {t('gate.today.departureHint')}
                </Text>
              )}
            </>
          )
        }
        emptyState={
          <StateView icon="boom-gate" title={t('gate.today.emptyTitle')} message={t('gate.today.emptyMessage')} />
        }
        getSectionTitle={() => t('gate.today.listTitle')}
        // The list recycles rows, and the key keeps a pending request with its own entry.
        renderRow={(entry) => <GateEntryRow key={entry.id} entry={entry} />}
      />
    </Screen>
  )
}

export default GateTodayScreen
