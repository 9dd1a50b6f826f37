import { type ReactNode, useState } from 'react'

import FloatingButton from '@/components/FloatingButton'
import IconCircle from '@/components/IconCircle'
import ListRow from '@/components/ListRow'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import { formatRecentTime } from '@/utils/dates'
import { capitalizeText } from '@/utils/text'

import TagBatchSheet from './TagBatchSheet'
import { useTagBatchList } from './useTagBatches'

const TagsScreen = ({ navigation }: HomeScreenProps<'Tags'>): ReactNode => {
  const query = useTagBatchList()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const openBatch = (batchId: string): void => navigation.navigate('TagBatch', { batchId })

  return (
    <Screen title={t('common.destinations.tags')}>
      <PagedList
        query={query}
        errorTitle={t('tags.listError')}
        emptyState={<StateView icon="qrcode" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />}
        renderRow={({ id, tagCount, usedCount, createdAt }) => (
          <ListRow
            title={t('tags.count', { count: tagCount })}
            subtitle={capitalizeText(formatRecentTime(createdAt))}
            leading={<IconCircle icon="qrcode" tone={usedCount < tagCount ? 'primary' : 'neutral'} />}
            trailing={
              usedCount < tagCount ? (
                <StatusPill tone="info" label={t('tags.usedCount', { count: usedCount })} />
              ) : (
                <StatusPill tone="neutral" label={t('tags.allUsed')} />
              )
            }
            onPress={() => openBatch(id)}
          />
        )}
      />
      <FloatingButton icon="plus" label={t('tags.generation.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <TagBatchSheet onCreated={openBatch} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  )
}

export default TagsScreen
