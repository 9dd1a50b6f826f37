import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import * as z from 'zod'

import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { reasonSchema } from '@/utils/fieldSchemas'

import Button from './Button'
import Chip from './Chip'
import ChipRow from './ChipRow'
import FormTextField from './FormTextField'
import Sheet from './Sheet'

const formSchema = z.object({ reason: reasonSchema })

interface ReasonSheetProps {
  title: string
  subtitle?: string
  commonReasons: string[]
  submitLabel: string
  isSubmitting: boolean
  onSubmit: (reason: string) => void
  onClose: () => void
}

/** Asks for the required reason of a destructive action: one tap for a common reason, or free text. */
const ReasonSheet = ({
  commonReasons,
  submitLabel,
  isSubmitting,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactNode => {
  const { control, handleSubmit, setValue } = useZodForm(formSchema, { reason: '' })
  const currentReason = useWatch({ control, name: 'reason' })
  const submitForm = handleSubmit(({ reason }) => onSubmit(reason))

  return (
    <Sheet {...sheetProps}>
      <ChipRow wraps>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField control={control} name="reason" label={t('common.reason')} returnKeyType="done" />
      <Button variant="destructive" label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  )
}

export default ReasonSheet
