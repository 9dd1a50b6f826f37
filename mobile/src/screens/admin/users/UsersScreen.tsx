import { type ReactNode, useState } from 'react'

import Avatar from '@/components/Avatar'
import ChipRow from '@/components/ChipRow'
import FilterChip from '@/components/FilterChip'
import FloatingButton from '@/components/FloatingButton'
import ListRow from '@/components/ListRow'
import LocationFilterChip from '@/components/LocationFilterChip'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import { useSearchText } from '@/hooks/useSearchText'
import { useUserList } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { Role, UserDisplayStatus } from '@/services/generated'
import { zRole, zUserDisplayStatus } from '@/services/generated/zod.gen'
import { formatUserLocations } from '@/utils/locationNames'
import { joinDetails } from '@/utils/text'

import UserStatusPill from './UserStatusPill'

const ROLE_OPTIONS = zRole.options.map((value) => ({ value, label: t(`common.roles.${value}`) }))
const STATUS_OPTIONS = zUserDisplayStatus.options.map((value) => ({ value, label: t(`users.statuses.${value}`) }))

const UsersScreen = ({ navigation }: HomeScreenProps<'Users'>): ReactNode => {
  const search = useSearchText()
  const [role, setRole] = useState<Role>()
  const [locationId, setLocationId] = useState<string>()
  const [status, setStatus] = useState<UserDisplayStatus>()
  const query = useUserList({ q: search.q, role, locationId, status })
  const userCount = query.data?.pages[0]?.totalCount

  return (
    <Screen
      title={t('common.destinations.users')}
      subtitle={userCount === undefined ? undefined : t('users.count', { count: userCount })}
    >
      <PagedList
        query={query}
        errorTitle={t('users.loadError')}
        // The signed-in Admin is always listed, so only a filter can empty the list.
        isFiltered
        toolbar={
          <>
            <SearchField placeholder={t('users.search')} value={search.text} onChangeText={search.setText} />
            <ChipRow>
              <FilterChip label={t('users.role')} options={ROLE_OPTIONS} value={role} onChange={setRole} />
              <LocationFilterChip locationId={locationId} onChange={setLocationId} />
              <FilterChip label={t('users.status')} options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            </ChipRow>
          </>
        }
        renderRow={(user) => (
          <ListRow
            title={user.name}
            subtitle={joinDetails(t(`common.roles.${user.role}`), formatUserLocations(user))}
            leading={<Avatar name={user.name} />}
            trailing={<UserStatusPill status={user.displayStatus} />}
            onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
          />
        )}
      />
      <FloatingButton icon="plus" label={t('common.add')} onPress={() => navigation.navigate('UserForm', {})} />
    </Screen>
  )
}

export default UsersScreen
