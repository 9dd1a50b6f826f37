import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import FieldMessage from '@/components/FieldMessage'
import OptionRow from '@/components/OptionRow'
import SectionTitle from '@/components/SectionTitle'
import { ROLE_ICONS } from '@/components/users/roleIcons'
import { t } from '@/lang/i18n'
import { zRole } from '@/services/generated/zod.gen'
import { spacing } from '@/theme/layout'

import type { UserValues } from './userFormRules'

interface RoleFieldProps {
  control: Control<UserValues>
  /** An Admin cannot demote themselves, so their own form offers no other role. */
  isLocked: boolean
}

const RoleField = ({ control, isLocked }: RoleFieldProps): ReactNode => {
  const { field, fieldState } = useController({ control, name: 'role' })
  const roles = isLocked ? [field.value] : zRole.options

  return (
    <View role="radiogroup" aria-label={t('users.role')} style={styles.group}>
      <SectionTitle title={t('users.role')} />
      {roles.map((role) => (
        <OptionRow
          key={role}
          icon={ROLE_ICONS[role]}
          label={t(`common.roles.${role}`)}
          description={t(`users.roleSummaries.${role}`)}
          isSelected={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
      <FieldMessage errorText={fieldState.error?.message} helperText={isLocked ? t('users.form.ownRole') : undefined} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
})

export default RoleField
