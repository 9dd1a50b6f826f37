import { type ReactNode, useState } from 'react'
import * as z from 'zod'

import Button from '@/components/Button'
import FormTextField from '@/components/FormTextField'
import Sheet from '@/components/Sheet'
import { useApiMutation } from '@/hooks/useApiMutation'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorCode } from '@/services/ApiError'
import { zArmCreate } from '@/services/generated/zod.gen'
import { buildTextSchema } from '@/utils/fieldSchemas'
import { showToast } from '@/utils/toast'

import { isLabelUsed, type Labelled } from './equipment'

const formSchema = z.object({ label: buildTextSchema(zArmCreate.shape.label, t('locations.nameRequired')) })

interface NameSheetProps {
  title: string
  initialLabel: string
  /** The records that a new one is added to. Omitted for a rename. */
  siblings?: Labelled[]
  sendRequest: (body: { label: string }) => Promise<unknown>
  onClose: () => void
}

/** Saves the label of a new or existing dispenser or arm. */
const NameSheet = ({ title, initialLabel, siblings, sendRequest, onClose }: NameSheetProps): ReactNode => {
  const form = useZodForm(formSchema, { label: initialLabel })
  const mutation = useApiMutation(sendRequest, ['location'])
  const [initialSiblings] = useState(siblings)

  const handleSuccess = (label: string): void => {
    showToast(t('locations.saved', { name: label }))
    onClose()
  }

  const handleError = (error: Error, label: string): void => {
    // A retry after a lost response conflicts with the record that the first attempt created.
    if (getErrorCode(error) === 'duplicate_label' && initialSiblings && !isLabelUsed(label, initialSiblings)) {
      handleSuccess(label)
    } else {
      showSubmitError(form, error, { duplicate_label: 'label' })
    }
  }

  const submitForm = form.handleSubmit(({ label }) =>
    mutation.submit(
      { label },
      { onSuccess: () => handleSuccess(label), onError: (error) => handleError(error, label) },
    ),
  )

  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('locations.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isBusy={mutation.isPending} onPress={submitForm} />
    </Sheet>
  )
}

export default NameSheet
