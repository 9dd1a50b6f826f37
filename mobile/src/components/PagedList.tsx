import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { type ReactNode, useEffect, useMemo, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useBottomInset } from '@/hooks/useBottomInset'
import type { Page, PagedQuery } from '@/hooks/usePagedQuery'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { t } from '@/lang/i18n'
import { spacing } from '@/theme/layout'

import Button from './Button'
import ErrorView from './ErrorView'
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton'
import ListCell from './ListCell'
import OfflineBanner from './OfflineBanner'
import Skeleton from './Skeleton'
import Spinner from './Spinner'
import StateView from './StateView'

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>
  renderRow: (item: Item) => ReactNode
  /** Consecutive items with the same title form one card under that title. */
  getSectionTitle?: (item: Item) => string
  /** The search field and filters, which stay in view. */
  toolbar?: ReactNode
  /** Content that scrolls with the rows. */
  header?: ReactNode
  emptyState?: ReactNode
  /** Shows "Nothing matches" instead of `emptyState`. */
  isFiltered?: boolean
  errorTitle: string
  /** Refetches what `header` shows, on pull to refresh. */
  onRefresh?: () => Promise<unknown>
}

/** A screen body with infinite scroll, pull to refresh, and the loading, empty, error and offline states. */
const PagedList = <Item extends { id: string }>({
  query,
  renderRow,
  getSectionTitle,
  toolbar,
  header,
  emptyState,
  isFiltered = false,
  errorTitle,
  onRefresh,
}: PagedListProps<Item>): ReactNode => {
  const bottomInset = useBottomInset()
  const isFocused = useIsFocused()
  const listRef = useRef<FlashListRef<Item>>(null)
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), onRefresh?.()])
  const refreshControl = useRefreshControl(refetch)
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data])

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false })
  }, [query.queryHash])

  const renderItem: ListRenderItem<Item> = ({ item, index }) => {
    const sectionTitle = getSectionTitle?.(item)
    const isInSection = (other: Item | undefined): boolean =>
      other !== undefined && getSectionTitle?.(other) === sectionTitle
    return (
      <ListCell
        sectionTitle={sectionTitle}
        isSectionStart={!isInSection(items[index - 1])}
        isSectionEnd={!isInSection(items[index + 1])}
      >
        {renderRow(item)}
      </ListCell>
    )
  }

  const renderPlaceholder = (): ReactNode => {
    if (query.data === undefined) {
      return query.isError ? <ErrorView title={errorTitle} error={query.error} onRetry={refetch} /> : <Skeleton />
    }
    return isFiltered ? (
      <StateView icon="magnify" tone="neutral" title={t('common.noMatchTitle')} message={t('common.noMatchMessage')} />
    ) : (
      emptyState
    )
  }

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage()
    }
  }

  return (
    <>
      <OfflineBanner query={{ ...query, refetch }} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        refreshControl={refreshControl}
        // A hidden list can measure its rows as zero, and would then load every page.
        onEndReached={isFocused ? loadNextPage : undefined}
        // The keyboard covers the end of the list.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        // The default would keep a row that arrives at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={[!toolbar && styles.topPadding, !!header && styles.header]}>{header}</View>}
        ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
        ListFooterComponent={
          <View style={{ paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE }}>
            {query.isFetchingNextPage && <Spinner />}
            {query.hasNextPage && !query.isFetchingNextPage && (
              <Button variant="text" label={t('common.loadMore')} onPress={loadNextPage} />
            )}
          </View>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1 },
  topPadding: { paddingTop: spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.lg },
})

export default PagedList
