import type { ReactNode } from 'react'
import { View } from 'react-native'

import Button from '@/components/Button'
import { t } from '@/lang/i18n'
import type { UserDetail } from '@/services/generated'
import { layout } from '@/theme/layout'

import { useUserAction } from './useUserAction'

interface UserActionsProps {
  user: UserDetail
  /** An Admin cannot disable themselves. */
  isSelf: boolean
  onEdit: () => void
}

const UserActions = ({ user, isSelf, onEdit }: UserActionsProps): ReactNode => {
  // Two mutations, so that a refetch under the open dialog cannot turn the confirmed action into its opposite.
  const actions = { disable: useUserAction('disable'), enable: useUserAction('enable') }
  const actionName = user.status === 'active' ? 'disable' : 'enable'

  return (
    <View style={layout.row}>
      {!isSelf && (
        <Button
          variant={actionName === 'disable' ? 'destructiveOutlined' : 'outlined'}
          label={t(`users.actions.${actionName}.label`)}
          isBusy={actions[actionName].isPending}
          onPress={() => actions[actionName].confirmAndSubmit(user)}
          style={layout.fill}
        />
      )}
      <Button icon="pencil-outline" label={t('common.edit')} onPress={onEdit} style={layout.fill} />
    </View>
  )
}

export default UserActions
