import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import * as z from 'zod'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import ScrollContent from '@/components/ScrollContent'
import { useCodeRequest, usePasswordUpdate } from '@/hooks/useAuth'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrentUser } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorCode } from '@/services/ApiError'
import type { SignInResult } from '@/services/generated'
import { zPasswordUpdate } from '@/services/generated/zod.gen'
import { replaceToken } from '@/stores/sessionStore'
import { buildPasswordSchema } from '@/utils/credentialSchemas'
import { showToast } from '@/utils/toast'

import CodeForm from './CodeForm'
import FormPasswordField from './FormPasswordField'
import StepHeading from './StepHeading'

const MIN_LENGTH = zPasswordUpdate.shape.newPassword.minLength ?? 1

const formSchema = z
  .object({
    usesCurrentPassword: z.boolean(),
    currentPassword: z.string(),
    newPassword: buildPasswordSchema(
      zPasswordUpdate.shape.newPassword,
      t('auth.password.tooShort', { count: MIN_LENGTH }),
    ),
  })
  .refine((values) => !values.usesCurrentPassword || values.currentPassword !== '', {
    path: ['currentPassword'],
    error: t('auth.password.required'),
  })

interface PasswordFormProps {
  asksForCurrentPassword: boolean
  onSaved: () => void
  onSkip?: () => void
}

/**
 * A screen body that sets the signed-in user's password. Without the current password the server requires a
 * recent code sign-in; if it refuses, the form verifies an emailed code and then submits again.
 */
const PasswordForm = ({ asksForCurrentPassword, onSaved, onSkip }: PasswordFormProps): ReactNode => {
  const { email, hasPassword } = useCurrentUser()
  const passwordUpdate = usePasswordUpdate()
  const codeRequest = useCodeRequest()
  const [isCodeRequired, setIsCodeRequired] = useState(false)
  const form = useZodForm(formSchema, {
    usesCurrentPassword: asksForCurrentPassword,
    currentPassword: '',
    newPassword: '',
  })
  const usesCurrentPassword = useWatch({ control: form.control, name: 'usesCurrentPassword' })
  const { disableGuard } = useLeaveGuard(form.formState.dirtyFields.newPassword === true)

  const handleSuccess = (): void => {
    disableGuard()
    showToast(t('auth.password.saved'))
    onSaved()
  }

  const handleError = (error: Error): void => {
    if (!usesCurrentPassword && ['current_password_invalid', 'rate_limited'].includes(getErrorCode(error))) {
      codeRequest.submit(email, { onSuccess: () => setIsCodeRequired(true) })
    } else {
      showSubmitError(form, error, { current_password_invalid: 'currentPassword', password_too_common: 'newPassword' })
    }
  }

  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) =>
    passwordUpdate.submit(usesCurrentPassword ? { currentPassword, newPassword } : { newPassword }, {
      onSuccess: handleSuccess,
      onError: handleError,
    }),
  )

  const handleVerified = ({ token }: SignInResult): void => {
    replaceToken(token)
    setIsCodeRequired(false)
    void submitForm()
  }

  if (isCodeRequired) {
    return <CodeForm email={email} onVerified={handleVerified} />
  }
  const isBusy = passwordUpdate.isPending || codeRequest.isPending
  return (
    <ScrollContent footer={<Button label={t('auth.password.save')} isBusy={isBusy} onPress={submitForm} />}>
      <StepHeading
        icon="lock-outline"
        title={t(hasPassword ? 'auth.password.changeHeading' : 'auth.password.firstHeading')}
        message={t(hasPassword ? 'auth.password.changeMessage' : 'auth.password.firstMessage')}
      />
      {codeRequest.errorText !== undefined && <Banner tone="error" text={codeRequest.errorText} />}
      {usesCurrentPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.password.new')}
        helperText={t('auth.password.hint', { count: MIN_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {usesCurrentPassword && (
        <Button
          variant="text"
          label={t('auth.password.forgot')}
          onPress={() => form.setValue('usesCurrentPassword', false)}
        />
      )}
      {asksForCurrentPassword && !usesCurrentPassword && <Banner tone="info" text={t('auth.password.codeNotice')} />}
      {onSkip && <Button variant="text" label={t('auth.password.skip')} onPress={onSkip} />}
    </ScrollContent>
  )
}

export default PasswordForm
