import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { formatDateTime } from '@/utils/dates'

import TagBatchView from './TagBatchView'
import { useTagBatch } from './useTagBatches'

const TagBatchScreen = ({ route }: StackScreenProps<'TagBatch'>): ReactNode => {
  const query = useTagBatch(route.params.batchId)

  return (
    <Screen title={t('tags.batch.title')} subtitle={query.data && formatDateTime(query.data.createdAt)}>
      <QueryView query={query} errorTitle={t('tags.batch.loadError')}>
        {(batch) => <TagBatchView batch={batch} />}
      </QueryView>
    </Screen>
  )
}

export default TagBatchScreen
