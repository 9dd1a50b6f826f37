import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import { useUser } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'

import UserForm from './UserForm'

interface UserEditorProps {
  userId: string
  onSaved: () => void
}

const UserEditor = ({ userId, onSaved }: UserEditorProps): ReactNode => (
  <QueryView query={useUser(userId)} errorTitle={t('users.detail.loadError')}>
    {(user) => <UserForm initialUser={user} onSaved={onSaved} />}
  </QueryView>
)

export default UserEditor
