import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import * as z from 'zod'

import FormEmailField from '@/components/auth/FormEmailField'
import FormPasswordField from '@/components/auth/FormPasswordField'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { useCodeRequest, usePasswordSignIn } from '@/hooks/useAuth'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { zLoginRequest } from '@/services/generated/zod.gen'
import { startSession, useSessionStore } from '@/stores/sessionStore'
import { spacing } from '@/theme/layout'
import { buildPasswordSchema, emailSchema } from '@/utils/credentialSchemas'

import SignInLayout from './SignInLayout'

const formSchema = z.object({
  email: emailSchema,
  password: buildPasswordSchema(zLoginRequest.shape.password, t('auth.password.required')),
})

const SignInScreen = ({ navigation }: StackScreenProps<'SignIn'>): ReactNode => {
  const signOutReason = useSessionStore((session) => session.signOutReason)
  const signIn = usePasswordSignIn()
  const codeRequest = useCodeRequest()
  const form = useZodForm(formSchema, { email: '', password: '' })
  const errorText = signIn.errorText ?? codeRequest.errorText

  const submitForm = form.handleSubmit((credentials) => {
    codeRequest.reset()
    signIn.submit(credentials, { onSuccess: (result) => startSession(result) })
  })

  const openCodeRequest = ({ isPasswordReset }: { isPasswordReset: boolean }): void =>
    navigation.navigate('CodeRequest', { email: form.getValues('email'), isPasswordReset })

  const openCodeEntry = (email: string): void => navigation.navigate('CodeEntry', { email })

  /** Calls `onEmail` with the typed email if it is valid, and otherwise opens the screen that asks for one. */
  const requireEmail = (onEmail: (email: string) => void): void => {
    const { data: email } = emailSchema.safeParse(form.getValues('email'))
    if (email) {
      onEmail(email)
    } else {
      openCodeRequest({ isPasswordReset: false })
    }
  }

  const requestCode = (email: string): void => {
    signIn.reset()
    form.clearErrors()
    codeRequest.submit(email, { onSuccess: () => openCodeEntry(email) })
  }

  // After a refused or unanswered request, a valid code may still be in the user's inbox.
  const enterCodeAction = { label: t('auth.codeRequest.enterCode'), onPress: () => requireEmail(openCodeEntry) }

  return (
    <SignInLayout>
      <Text role="heading" variant="title">
        {t('auth.signIn')}
      </Text>
      {errorText !== undefined && (
        <Banner tone="error" text={errorText} action={codeRequest.errorText ? enterCodeAction : undefined} />
      )}
      {errorText === undefined && signOutReason !== null && (
        <Banner
          tone={signOutReason === 'account_disabled' ? 'error' : 'info'}
          text={t(`errors.${signOutReason}`)}
          isAnnounced
        />
      )}
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password.label')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={submitForm} style={styles.submit} />
      <Button
        variant="outlined"
        label={t('auth.codeRequest.submit')}
        isBusy={codeRequest.isPending}
        onPress={() => requireEmail(requestCode)}
      />
      <Button
        variant="text"
        label={t('auth.password.forgot')}
        onPress={() => openCodeRequest({ isPasswordReset: true })}
      />
      <Text variant="secondary" color="textMuted" align="center" style={styles.footnote}>
        {t('auth.firstSignInHint')}
      </Text>
    </SignInLayout>
  )
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
  footnote: { marginTop: 'auto' },
})

export default SignInScreen
