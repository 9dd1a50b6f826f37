import { Fragment, type ReactNode } from 'react'

import type { Page, PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'

import Banner from './Banner'
import Button from './Button'
import Card from './Card'
import RowGroup from './RowGroup'
import Skeleton from './Skeleton'
import Text from './Text'

interface PagedRowsProps<Item> {
  query: PagedQuery<Page<Item>>
  /** Shows only the first rows. Without it, a button loads each further page. */
  rowCount?: number
  renderRow: (item: Item) => ReactNode
  emptyText: string
  errorText: string
}

/** A list as one section of a screen, with its loading, empty and error states. */
const PagedRows = <Item extends { id: string }>({
  query,
  rowCount,
  renderRow,
  emptyText,
  errorText,
}: PagedRowsProps<Item>): ReactNode => {
  const items = query.data?.pages.flatMap((page) => page.items).slice(0, rowCount)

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
      {rowCount === undefined && query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t('common.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </RowGroup>
  )
}

export default PagedRows
