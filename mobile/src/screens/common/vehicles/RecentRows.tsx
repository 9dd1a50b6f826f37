import { Fragment, type ReactNode } from 'react'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import RowGroup from '@/components/RowGroup'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import type { Page, PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'

interface RecentRowsProps<Item> {
  query: PagedQuery<Page<Item>>
  rowCount: number
  renderRow: (item: Item) => ReactNode
  emptyText: string
  errorText: string
}

/** The first `rowCount` rows of a list, as one section of a screen. */
const RecentRows = <Item extends { id: string }>({
  query,
  rowCount,
  renderRow,
  emptyText,
  errorText,
}: RecentRowsProps<Item>): ReactNode => {
  const items = query.data?.pages[0]?.items.slice(0, rowCount)

  if (!items) {
    return query.isError ? (
      <Banner tone="error" text={errorText} action={{ label: t('common.retry'), onPress: query.refetch }} />
    ) : (
      <Skeleton rowCount={2} />
    )
  }
  return items.length === 0 ? (
    <Card>
      <Text color="textMuted">{emptyText}</Text>
    </Card>
  ) : (
    <RowGroup>
      {items.map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
    </RowGroup>
  )
}

export default RecentRows
