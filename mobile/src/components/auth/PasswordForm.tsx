import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import ScrollContent from '@/components/ScrollContent'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { SignInResult } from '@/services/generated'
import { replaceToken } from '@/stores/sessionStore'

import CodeForm from './CodeForm'
import FormPasswordField from './FormPasswordField'
import StepHeading from './StepHeading'
import { MIN_PASSWORD_LENGTH, usePasswordForm } from './usePasswordForm'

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
  const {
    form,
    usesCurrentPassword,
    isCodeEntryOpen,
    setIsCodeEntryOpen,
    codeRequestErrorText,
    isPending,
    submitForm,
  } = usePasswordForm(asksForCurrentPassword, onSaved)

  const handleVerified = ({ token }: SignInResult): void => {
    replaceToken(token)
    setIsCodeEntryOpen(false)
    void submitForm()
  }

  if (isCodeEntryOpen) {
    return <CodeForm email={email} onVerified={handleVerified} onCancel={() => setIsCodeEntryOpen(false)} />
  }
  return (
    <ScrollContent footer={<Button label={t('auth.password.save')} isBusy={isPending} onPress={submitForm} />}>
      <StepHeading
        icon="lock-outline"
        title={t(hasPassword ? 'auth.password.changeHeading' : 'auth.password.firstHeading')}
        message={t(hasPassword ? 'auth.password.changeMessage' : 'auth.password.firstMessage')}
      />
      {codeRequestErrorText !== undefined && (
        <Banner
          tone="error"
          text={codeRequestErrorText}
          action={{ label: t('auth.codeRequest.enterCode'), onPress: () => setIsCodeEntryOpen(true) }}
        />
      )}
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
        helperText={t('auth.password.hint', { count: MIN_PASSWORD_LENGTH })}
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
