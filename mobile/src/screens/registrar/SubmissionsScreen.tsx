import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import PagedList from '@/components/PagedList'
import RowGroup from '@/components/RowGroup'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import SectionTitle from '@/components/SectionTitle'
import StateView from '@/components/StateView'
import { useSearchText } from '@/hooks/useSearchText'
import { useVehicleCounts, useVehicleList } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { VehicleStatus } from '@/services/generated'
import { matchesVehicleSearch } from '@/utils/vehicleText'

import DraftRow from './DraftRow'
import SubmissionFilters from './SubmissionFilters'
import SubmissionRow from './SubmissionRow'
import { useDraftList } from './useDrafts'

const SubmissionsScreen = ({ navigation }: HomeScreenProps<'Submissions'>): ReactNode => {
  const { text, setText, q } = useSearchText()
  const [status, setStatus] = useState<VehicleStatus>()
  const isFiltered = q !== undefined || status !== undefined
  const query = useVehicleList({ mine: true, q, status, order: 'newest' }, { isPersisted: !isFiltered })
  const countsQuery = useVehicleCounts({ mine: true, q }, { isPersisted: q === undefined })
  const drafts = useDraftList().filter(({ values }) => !status && matchesVehicleSearch(values, q ?? ''))
  const hasDrafts = drafts.length > 0

  return (
    <Screen title={t('common.destinations.submissions')} showsLocation>
      <PagedList
        query={query}
        errorTitle={t('registration.submissions.loadError')}
        isFiltered={isFiltered && !hasDrafts}
        onRefresh={countsQuery.refetch}
        toolbar={
          <>
            <SearchField placeholder={t('registration.submissions.search')} value={text} onChangeText={setText} />
            <SubmissionFilters counts={countsQuery.data} value={status} onChange={setStatus} />
          </>
        }
        header={
          hasDrafts && (
            <>
              <SectionTitle title={t('registration.drafts.title')} />
              <RowGroup>
                {drafts.map((draft) => (
                  <DraftRow key={draft.id} draft={draft} />
                ))}
              </RowGroup>
            </>
          )
        }
        emptyState={
          !hasDrafts && (
            <StateView
              icon="clipboard-text-outline"
              title={t('registration.submissions.emptyTitle')}
              message={t('registration.submissions.emptyMessage')}
            >
              <Button
                icon="qrcode-scan"
                label={t('registration.submissions.scanTag')}
                onPress={() => navigation.navigate('RegistrationScan')}
              />
            </StateView>
          )
        }
        getSectionTitle={() => t('registration.submissions.submitted')}
        renderRow={(vehicle) => <SubmissionRow vehicle={vehicle} />}
      />
    </Screen>
  )
}

export default SubmissionsScreen
