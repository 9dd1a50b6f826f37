import type { ReactNode } from 'react'
import * as z from 'zod'

import FormEmailField from '@/components/auth/FormEmailField'
import StepHeading from '@/components/auth/StepHeading'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import { useCodeRequest } from '@/hooks/useAuth'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { emailSchema } from '@/utils/credentialSchemas'

const formSchema = z.object({ email: emailSchema })

const CodeRequestScreen = ({ navigation, route }: StackScreenProps<'CodeRequest'>): ReactNode => {
  const purpose = route.params.isPasswordReset ? 'passwordReset' : 'signIn'
  const codeRequest = useCodeRequest()
  const { control, handleSubmit } = useZodForm(formSchema, { email: route.params.email })

  const submitForm = handleSubmit(({ email }) =>
    codeRequest.submit(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) }),
  )
  // Android may terminate the app while the user reads the email, and a second request would revoke that code.
  const skipRequest = handleSubmit(({ email }) => navigation.navigate('CodeEntry', { email }))

  return (
    <Screen title={t(`auth.codeRequest.${purpose}.title`)}>
      <ScrollContent
        footer={<Button label={t('auth.codeRequest.submit')} isBusy={codeRequest.isPending} onPress={submitForm} />}
      >
        <StepHeading
          icon={route.params.isPasswordReset ? 'lock-reset' : 'email-fast-outline'}
          title={t(`auth.codeRequest.${purpose}.heading`)}
          message={t(`auth.codeRequest.${purpose}.message`)}
        />
        <FormEmailField
          control={control}
          name="email"
          label={t('auth.email.label')}
          autoComplete="email"
          autoFocus={route.params.email === ''}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        {codeRequest.errorText !== undefined && <Banner tone="error" text={codeRequest.errorText} />}
        <Button variant="text" label={t('auth.codeRequest.hasCode')} onPress={skipRequest} />
      </ScrollContent>
    </Screen>
  )
}

export default CodeRequestScreen
