import { useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import * as z from 'zod'

import { useCodeRequest, usePasswordUpdate } from '@/hooks/useAuth'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrentUser } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorCode, isOutcomeUnknown } from '@/services/ApiError'
import { zPasswordUpdate } from '@/services/generated/zod.gen'
import { buildPasswordSchema } from '@/utils/credentialSchemas'
import { showToast } from '@/utils/toast'

export const MIN_PASSWORD_LENGTH = zPasswordUpdate.shape.newPassword.minLength ?? 1

const formSchema = z
  .object({
    usesCurrentPassword: z.boolean(),
    currentPassword: z.string(),
    newPassword: buildPasswordSchema(
      zPasswordUpdate.shape.newPassword,
      t('auth.password.tooShort', { count: MIN_PASSWORD_LENGTH }),
    ),
  })
  .refine((values) => !values.usesCurrentPassword || values.currentPassword !== '', {
    path: ['currentPassword'],
    error: t('auth.password.required'),
  })

interface PasswordFormState {
  form: UseFormReturn<z.infer<typeof formSchema>>
  usesCurrentPassword: boolean
  /** True after the server refused to set the password without a recent code sign-in. */
  isCodeEntryOpen: boolean
  setIsCodeEntryOpen: (isOpen: boolean) => void
  codeRequestErrorText: string | undefined
  isPending: boolean
  submitForm: () => Promise<void>
}

export const usePasswordForm = (asksForCurrentPassword: boolean, onSaved: () => void): PasswordFormState => {
  const { email } = useCurrentUser()
  const passwordUpdate = usePasswordUpdate()
  const codeRequest = useCodeRequest()
  const [isCodeEntryOpen, setIsCodeEntryOpen] = useState(false)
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
      codeRequest.submit(email, { onSuccess: () => setIsCodeEntryOpen(true) })
    } else {
      showSubmitError(form, error, { current_password_invalid: 'currentPassword', password_too_common: 'newPassword' })
    }
  }

  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) => {
    const body = usesCurrentPassword ? { currentPassword, newPassword } : { newPassword }
    codeRequest.reset()
    passwordUpdate.submit(
      { body, isRetry: isOutcomeUnknown(passwordUpdate.error) },
      { onSuccess: handleSuccess, onError: handleError },
    )
  })

  return {
    form,
    usesCurrentPassword,
    isCodeEntryOpen,
    setIsCodeEntryOpen,
    codeRequestErrorText: codeRequest.errorText,
    isPending: passwordUpdate.isPending || codeRequest.isPending,
    submitForm,
  }
}
