import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import FormEmailField from '@/components/auth/FormEmailField'
import Button from '@/components/Button'
import FormTextField from '@/components/FormTextField'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrentUser } from '@/hooks/useSession'
import { useUserMutation } from '@/hooks/useUsers'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { isOutcomeUnknown } from '@/services/ApiError'
import type { UserDetail } from '@/services/generated'
import * as UserService from '@/services/UserService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { emailSchema } from '@/utils/credentialSchemas'

import LocationsField from './LocationsField'
import RoleField from './RoleField'
import { getUserChanges, userFormSchema, type UserValues } from './userFormRules'

interface UserSubmission {
  user: UserDetail | undefined
  values: UserValues
  isRetry: boolean
}

const sendValues = ({ user, values, isRetry }: UserSubmission): Promise<UserDetail> => {
  if (user) {
    return UserService.updateUser(user.id, getUserChanges(user, values))
  }
  return isRetry ? UserService.retryCreateUser(values) : UserService.createUser(values)
}

interface UserFormProps {
  /** Undefined for a new user. A later refetch does not affect the form. */
  initialUser?: UserDetail
  onSaved: (user: UserDetail) => void
}

const UserForm = ({ initialUser, onSaved }: UserFormProps): ReactNode => {
  const [user] = useState(initialUser)
  const currentUser = useCurrentUser()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const allLocationIds = currentUser.locations.map(({ id }) => id)
  const form = useZodForm(userFormSchema, {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role,
    locationIds: user?.locationIds ?? (allLocationIds.length === 1 ? allLocationIds : []),
  })
  const typedEmail = useWatch({ control: form.control, name: 'email' })
  const isEmailChanged = user !== undefined && emailSchema.safeParse(typedEmail).data !== user.email
  const isSelf = user?.id === currentUser.id
  const { disableGuard } = useLeaveGuard(form.formState.isDirty)
  const { submit, isPending, error: lastError } = useUserMutation(sendValues)

  const confirmEmailChange = ({ name, email }: UserValues): Promise<boolean> =>
    requestConfirmation({
      title: t('users.emailChange.title'),
      message: t(isSelf ? 'users.emailChange.ownMessage' : 'users.emailChange.message', { name, email }),
      confirmLabel: t('users.emailChange.confirm'),
    })

  const saveUser = async (values: UserValues): Promise<void> => {
    if (isEmailChanged && !(await confirmEmailChange(values))) {
      return
    }
    submit(
      { user, values, isRetry: isOutcomeUnknown(lastError) },
      {
        onSuccess: (savedUser) => {
          disableGuard()
          onSaved(savedUser)
        },
        onError: (error) => showSubmitError(form, error, { duplicate_email: 'email' }),
      },
    )
  }

  // Role and locations cannot take the focus, which is what scrolls an invalid text field into view.
  const { errors, submitCount } = form.formState
  const revealChoiceErrors = useEffectEvent(() => {
    if ((errors.role ?? errors.locationIds) && !errors.name && !errors.email) {
      Keyboard.dismiss()
      scrollRef.current?.scrollToEnd()
    }
  })
  // An effect, because the error's text must be rendered before the scroll.
  useEffect(() => revealChoiceErrors(), [submitCount])

  return (
    <ScrollContent
      ref={scrollRef}
      footer={
        <Button
          label={t(user ? 'users.form.save' : 'users.form.invite')}
          isBusy={isPending}
          onPress={form.handleSubmit(saveUser)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('users.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormEmailField
        control={form.control}
        name="email"
        label={t('users.form.email')}
        helperText={isEmailChanged ? t('users.emailChange.hint') : undefined}
        autoComplete="off"
        returnKeyType="done"
      />
      <RoleField control={form.control} isLocked={isSelf} />
      <SectionTitle title={t('users.locations')} />
      <LocationsField control={form.control} />
    </ScrollContent>
  )
}

export default UserForm
