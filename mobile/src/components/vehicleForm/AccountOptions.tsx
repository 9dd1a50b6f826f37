import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import OptionRow from '@/components/OptionRow'
import SearchField from '@/components/SearchField'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import { useAccountList } from '@/hooks/useAccounts'
import { useSearchText } from '@/hooks/useSearchText'
import { t } from '@/lang/i18n'
import type { AccountOption } from '@/services/generated'
import { spacing } from '@/theme/layout'

interface AccountOptionsProps {
  selectedId: string | undefined
  onSelect: (account: AccountOption | null) => void
}

const AccountOptions = ({ selectedId, onSelect }: AccountOptionsProps): ReactNode => {
  const search = useSearchText()
  const query = useAccountList({ q: search.q })
  const accounts = query.data?.pages.flatMap((page) => page.items)

  return (
    <View style={styles.list}>
      <SearchField placeholder={t('registration.account.search')} value={search.text} onChangeText={search.setText} />
      {!search.q && (
        <OptionRow
          label={t('registration.account.none')}
          description={t('registration.account.noneDescription')}
          isSelected={selectedId === undefined}
          onPress={() => onSelect(null)}
        />
      )}
      {accounts?.map(({ id, name, kind }) => (
        <OptionRow
          key={id}
          label={name}
          description={t(`common.paymentTypes.${kind}`)}
          isSelected={id === selectedId}
          onPress={() => onSelect({ id, name, kind })}
        />
      ))}
      {accounts?.length === 0 && (
        <Text color="textMuted" align="center" style={styles.message}>
          {t(search.q ? 'registration.account.noMatch' : 'registration.account.empty')}
        </Text>
      )}
      {query.isPending && <Skeleton rowCount={3} />}
      {query.isError && (
        <Banner
          tone="error"
          text={t('registration.account.loadError')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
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

export default AccountOptions
