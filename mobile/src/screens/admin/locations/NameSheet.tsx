import type { ReactNode } from 'react'
import * as z from 'zod'

import Button from '@/components/Button'
import FormTextField from '@/components/FormTextField'
import Sheet from '@/components/Sheet'
import { useApiMutation } from '@/hooks/useApiMutation'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { zArmCreate } from '@/services/generated/zod.gen'
import { buildTextSchema } from '@/utils/fieldSchemas'
import { showToast } from '@/utils/toast'

const formSchema = z.object({ label: buildTextSchema(zArmCreate.shape.label, t('locations.nameRequired')) })

interface NameSheetProps {
  title: string
  initialLabel: string
  sendRequest: (body: { label: string }) => Promise<unknown>
  onClose: () => void
}

/** Saves the label of a new or existing dispenser or arm. */
const NameSheet = ({ title, initialLabel, sendRequest, onClose }: NameSheetProps): ReactNode => {
  const form = useZodForm(formSchema, { label: initialLabel })
  const mutation = useApiMutation(sendRequest, ['location'])

  const submitForm = form.handleSubmit((body) =>
    mutation.submit(body, {
      onSuccess: () => {
        showToast(t('locations.saved', { name: body.label }))
        onClose()
      },
      onError: (error) => showSubmitError(form, error, { duplicate_label: 'label' }),
    }),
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
