import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import * as z from 'zod'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FormTextField from '@/components/FormTextField'
import Sheet from '@/components/Sheet'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorText, isOutcomeUnknown } from '@/services/ApiError'
import { zTagBatchCreate } from '@/services/generated/zod.gen'
import { countLabelPages } from '@/utils/labelSheet'
import { showToast } from '@/utils/toast'

import { useTagBatchCreation } from './useTagBatches'

/** Each one fills whole pages. */
const COMMON_TAG_COUNTS = ['20', '100', '200', '500']

const apiField = zTagBatchCreate.shape.tagCount
const invalidCountText = t('tags.generation.invalidCount', { maximum: apiField.maxValue })
const tagCountSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, invalidCountText)
  .transform(Number)
  .refine((tagCount) => apiField.safeParse(tagCount).success, invalidCountText)
const formSchema = z.object({ tagCount: tagCountSchema })

interface TagBatchSheetProps {
  onCreated: (batchId: string) => void
  onClose: () => void
}

const TagBatchSheet = ({ onCreated, onClose }: TagBatchSheetProps): ReactNode => {
  const { control, handleSubmit, setValue } = useZodForm(formSchema, { tagCount: '100' })
  const { submit, isPending, error } = useTagBatchCreation()
  const tagCountText = useWatch({ control, name: 'tagCount' })
  const { data: tagCount } = tagCountSchema.safeParse(tagCountText)

  const submitForm = handleSubmit((body) =>
    submit(body, {
      onSuccess: (batch) => {
        showToast(t('tags.generation.success', { count: batch.tagCount }))
        onClose()
        onCreated(batch.id)
      },
      // The banner replaces the default toast.
      onError: undefined,
    }),
  )

  return (
    <Sheet title={t('tags.generation.title')} subtitle={t('tags.generation.subtitle')} onClose={onClose}>
      <ChipRow wraps>
        {COMMON_TAG_COUNTS.map((text) => (
          <Chip
            key={text}
            role="radio"
            label={text}
            isSelected={text === tagCountText}
            onPress={() => setValue('tagCount', text, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="tagCount"
        label={t('tags.generation.tagCount')}
        helperText={tagCount ? t('tags.pageCount', { count: countLabelPages(tagCount, 'small') }) : undefined}
        inputMode="numeric"
        returnKeyType="done"
      />
      {error && (
        <Banner
          tone="error"
          text={isOutcomeUnknown(error) ? t('tags.generation.outcomeUnknown') : getErrorText(error)}
        />
      )}
      <Button label={t('tags.generation.submit')} isBusy={isPending} onPress={submitForm} />
    </Sheet>
  )
}

export default TagBatchSheet
