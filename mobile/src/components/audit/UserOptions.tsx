import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import OptionRow from '@/components/OptionRow'
import SearchField from '@/components/SearchField'
import Spinner from '@/components/Spinner'
import { useSearchText } from '@/hooks/useSearchText'
import { useUserList } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'
import type { UserSummary } from '@/services/generated'
import { joinDetails } from '@/utils/text'

export interface UserOptionsProps {
  /** Undefined for every user. */
  selectedUser: UserSummary | undefined
  onSelect: (user: UserSummary | undefined) => void
}

const UserOptions = ({ selectedUser, onSelect }: UserOptionsProps): ReactNode => {
  const search = useSearchText()
  const query = useUserList({ q: search.q })
  const users = query.data?.pages.flatMap((page) => page.items)

  return (
    <>
      <SearchField placeholder={t('users.search')} value={search.text} onChangeText={search.setText} />
      {!search.q && (
        <OptionRow label={t('audit.everyone')} isSelected={!selectedUser} onPress={() => onSelect(undefined)} />
      )}
      {users?.map((user) => (
        <OptionRow
          key={user.id}
          label={user.name}
          description={joinDetails(t(`common.roles.${user.role}`), user.email)}
          isSelected={user.id === selectedUser?.id}
          onPress={() => onSelect(user)}
        />
      ))}
      {users?.length === 0 && <Banner tone="info" icon="magnify" text={t('common.noMatchTitle')} />}
      {query.isPending && <Spinner />}
      {query.isError && (
        <Banner
          tone="error"
          text={getErrorText(query.error)}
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
    </>
  )
}

export default UserOptions
