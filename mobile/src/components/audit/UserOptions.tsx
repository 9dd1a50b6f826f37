import type { ReactNode } from 'react'

import OptionRow from '@/components/OptionRow'
import PagedOptions from '@/components/PagedOptions'
import SearchField from '@/components/SearchField'
import { useSearchText } from '@/hooks/useSearchText'
import { useUserList } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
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

  return (
    <PagedOptions
      query={query}
      emptyText={t('common.noMatchTitle')}
      errorText={t('users.loadError')}
      header={
        <>
          <SearchField placeholder={t('users.search')} value={search.text} onChangeText={search.setText} />
          {!search.q && (
            <OptionRow label={t('audit.everyone')} isSelected={!selectedUser} onPress={() => onSelect(undefined)} />
          )}
        </>
      }
      renderOption={(user) => (
        <OptionRow
          label={user.name}
          description={joinDetails(t(`common.roles.${user.role}`), user.email)}
          isSelected={user.id === selectedUser?.id}
          onPress={() => onSelect(user)}
        />
      )}
    />
  )
}

export default UserOptions
