import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import ScrollContent from '@/components/ScrollContent'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { SignInResult } from '@/services/generated'
import { size } from '@/theme/layout'

import CodeInput from './CodeInput'
import StepHeading from './StepHeading'
import { useCodeEntry } from './useCodeEntry'

interface CodeFormProps {
  email: string
  onVerified: (result: SignInResult) => void
  /** Adds a Cancel button, for a form that is a step inside another screen. */
  onCancel?: () => void
}

/** A screen body that takes the code which was just requested for `email`. */
const CodeForm = ({ email, onVerified, onCancel }: CodeFormProps): ReactNode => {
  const entry = useCodeEntry(email, onVerified)

  return (
    <ScrollContent
      footer={<Button label={t('common.continue')} isBusy={entry.isVerifying} onPress={entry.submitCode} />}
    >
      <StepHeading icon="email-outline" title={t('auth.code.heading')} message={t('auth.code.message')}>
        <Text variant="strong">{email}</Text>
      </StepHeading>
      <CodeInput
        value={entry.code}
        hasError={entry.errorText !== undefined && entry.code === ''}
        onChangeText={entry.changeCode}
        onSubmitEditing={entry.submitCode}
      />
      {entry.errorText !== undefined && <Banner tone="error" text={entry.errorText} />}
      <View style={styles.resend}>
        {entry.resendDelaySeconds > 0 ? (
          <Text variant="secondary" weight="medium" align="center" tabular>
            {t('auth.code.resendCountdown', { count: entry.resendDelaySeconds })}
          </Text>
        ) : (
          <Button
            variant="text"
            label={t('auth.code.resend')}
            isBusy={entry.isResending}
            disabled={entry.isVerifying}
            onPress={entry.resendCode}
          />
        )}
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {t('auth.code.help')}
      </Text>
      {onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  resend: { minHeight: size.control, justifyContent: 'center' },
})

export default CodeForm
