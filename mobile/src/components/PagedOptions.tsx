import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Page, PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'
import { spacing } from '@/theme/layout'

import Banner from './Banner'
import Button from './Button'
import Skeleton from './Skeleton'
import Text from './Text'

interface PagedOptionsProps<Item> {
  query: PagedQuery<Page<Item>>
  /** The search field and any fixed option. */
  header: ReactNode
  renderOption: (item: Item) => ReactNode
  emptyText: string
  errorText: string
}

/** A sheet body whose options come from the server, with its loading, empty and error states. */
const PagedOptions = <Item extends { id: string }>({
  query,
  header,
  renderOption,
  emptyText,
  errorText,
}: PagedOptionsProps<Item>): ReactNode => {
  const items = query.data?.pages.flatMap((page) => page.items)

  return (
    <View style={styles.list}>
      {header}
      {items?.map((item) => (
        <Fragment key={item.id}>{renderOption(item)}</Fragment>
      ))}
      {items?.length === 0 && (
        <Text color="textMuted" align="center" style={styles.message}>
          {emptyText}
        </Text>
      )}
      {query.isPending && <Skeleton rowCount={3} />}
      {query.isError && (
        <Banner tone="error" text={errorText} action={{ label: t('common.retry'), onPress: query.refetch }} />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The minimum height keeps the sheet from collapsing while the results change.
  list: { minHeight: 360, gap: spacing.sm },
  message: { padding: spacing.xl },
})

export default PagedOptions
