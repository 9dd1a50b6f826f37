import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import TextField from '@/components/TextField'
import { useApiMutation } from '@/hooks/useApiMutation'
import { t } from '@/lang/i18n'
import type { CodeKind } from '@/utils/scanCodes'

interface ManualCodeFormProps {
  kind: CodeKind
  autoFocus: boolean
  /** Resolves with the reason if the code is refused. */
  onSubmit: (text: string) => Promise<string | undefined>
  onAccepted: () => void
}

const ManualCodeForm = ({ kind, autoFocus, onSubmit, onAccepted }: ManualCodeFormProps): ReactNode => {
  const [text, setText] = useState('')
  const [errorText, setErrorText] = useState<string>()
  const { submit, isPending } = useApiMutation(onSubmit, [])

  const changeText = (newText: string): void => {
    setText(newText)
    setErrorText(undefined)
  }

  const submitCode = (): void =>
    submit(text, {
      onSuccess: (refusalText) => {
        setErrorText(refusalText)
        if (!refusalText) {
          setText('')
          onAccepted()
        }
      },
    })

  return (
    <>
      <TextField
        label={t(`scan.${kind}.codeLabel`)}
        placeholder={t(`scan.${kind}.codeExample`)}
        value={text}
        errorText={errorText}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Button label={t('common.continue')} isBusy={isPending} onPress={submitCode} />
    </>
  )
}

export default ManualCodeForm
