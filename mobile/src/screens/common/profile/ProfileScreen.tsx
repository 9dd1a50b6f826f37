import type { ReactNode } from 'react'

import IconCircle from '@/components/IconCircle'
import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import Text from '@/components/Text'
import AccessCard from '@/components/users/AccessCard'
import IdentityCard from '@/components/users/IdentityCard'
import { appVersion } from '@/config/appVersion'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { getActiveLocation, useSessionStore } from '@/stores/sessionStore'

import SignOutButton from './SignOutButton'

const ProfileScreen = ({ navigation }: StackScreenProps<'Profile'>): ReactNode => {
  const user = useCurrentUser()
  const activeLocation = useSessionStore(getActiveLocation)

  return (
    <Screen title={t('common.profile')}>
      <ScrollContent footer={<SignOutButton />}>
        <IdentityCard user={user} />
        <SectionTitle title={t('auth.profile.access')} />
        <AccessCard user={user} />
        <SectionTitle title={t('auth.profile.settings')} />
        <RowGroup>
          {activeLocation && user.role !== 'admin' && user.locations.length > 1 && (
            <ListRow
              title={t('auth.profile.changeLocation')}
              subtitle={t('auth.profile.activeLocation', { name: activeLocation.name })}
              leading={<IconCircle icon="map-marker-outline" tone="neutral" />}
              hasChevron
              onPress={() => navigation.navigate('LocationPicker')}
            />
          )}
          <ListRow
            title={t(user.hasPassword ? 'auth.password.change' : 'auth.password.set')}
            subtitle={user.hasPassword ? undefined : t('auth.profile.noPassword')}
            leading={<IconCircle icon="lock-outline" tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <Text variant="small" color="textMuted" align="center">
          {t('auth.profile.version', { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  )
}

export default ProfileScreen
