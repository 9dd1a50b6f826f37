import type { ReactNode } from 'react'

import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { UserDetail } from '@/services/generated'
import { showToast } from '@/utils/toast'

import UserEditor from './UserEditor'
import UserForm from './UserForm'

const UserFormScreen = ({ navigation, route }: StackScreenProps<'UserForm'>): ReactNode => {
  const { userId } = route.params

  const handleCreated = ({ id, name }: UserDetail): void => {
    showToast(t('users.form.added', { name }))
    navigation.replace('UserDetail', { userId: id })
  }

  const handleUpdated = (): void => {
    showToast(t('users.form.saved'))
    navigation.goBack()
  }

  return (
    <Screen title={t(userId ? 'users.form.editTitle' : 'users.form.addTitle')}>
      {userId ? <UserEditor userId={userId} onSaved={handleUpdated} /> : <UserForm onSaved={handleCreated} />}
    </Screen>
  )
}

export default UserFormScreen
