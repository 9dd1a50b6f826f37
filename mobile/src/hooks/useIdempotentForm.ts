import { useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { t } from '@/lang/i18n'
import { isOutcomeUnknown } from '@/services/ApiError'
import { type Confirmation, requestConfirmation } from '@/stores/confirmationStore'

import type { IdempotentMutation } from './useIdempotentMutation'
import { useLeaveGuard } from './useLeaveGuard'
import { showSubmitError } from './useZodForm'

interface IdempotentFormOptions<Input extends FieldValues, Values, Result> {
  form: UseFormReturn<Input, unknown, Values>
  mutation: IdempotentMutation<Result, Values>
  /** Tells a user who leaves while the outcome is unknown where to look for the result. */
  leaveMessage: string
  /** Returns null if `values` need no confirmation. */
  buildConfirmation?: (values: Values) => Confirmation | null
  onSuccess?: (result: Result) => void
  /** Replaces `showSubmitError` for a write that the server refused. */
  onRefusal?: (error: Error) => void
}

export interface IdempotentSubmission {
  submitForm: () => void
  isPending: boolean
  isUnconfirmed: boolean
  /** The form's fields must be read-only while this is true. */
  isLocked: boolean
  error: Error | null
}

const buildLeaveConfirmation = (message: string): Confirmation => ({
  title: t('common.unconfirmed.leaveTitle'),
  message,
  confirmLabel: t('common.unconfirmed.leave'),
  cancelLabel: t('common.unconfirmed.stay'),
  isDestructive: true,
})

/** Validates, confirms, sends and retries a form's money write, and guards the form against closing. */
export const useIdempotentForm = <Input extends FieldValues, Values extends object, Result>({
  form,
  mutation: { submit, isPending, isUnconfirmed, error },
  leaveMessage,
  buildConfirmation,
  onSuccess,
  onRefusal = (refusal) => showSubmitError(form, refusal),
}: IdempotentFormOptions<Input, Values, Result>): IdempotentSubmission => {
  const [sentValues, setSentValues] = useState<Values>()
  const isLocked = isPending || isUnconfirmed
  const leaveConfirmation = isLocked ? buildLeaveConfirmation(leaveMessage) : undefined
  const { disableGuard } = useLeaveGuard(form.formState.isDirty, leaveConfirmation)

  const sendValues = (values: Values): void => {
    setSentValues(values)
    submit(values, {
      onSuccess: (result) => {
        disableGuard()
        onSuccess?.(result)
      },
      onError: (submitError) => {
        if (!isOutcomeUnknown(submitError)) {
          onRefusal(submitError)
        }
      },
    })
  }

  const submitNewValues = form.handleSubmit(async (values) => {
    const confirmation = buildConfirmation?.(values)
    if (!confirmation || (await requestConfirmation(confirmation))) {
      sendValues(values)
    }
  })

  // A retry skips validation, because refetched limits could refuse values that the user can no longer edit.
  const submitForm = isUnconfirmed && sentValues ? () => sendValues(sentValues) : submitNewValues

  return { submitForm, isPending, isUnconfirmed, isLocked, error }
}
