import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FormTextField from '@/components/FormTextField'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'

import type { Correction, CorrectionInput } from './fillCorrection'

interface CorrectionReasonFieldsProps {
  control: Control<CorrectionInput, unknown, Correction>
  presetReasons: string[]
  isLocked: boolean
}

const CorrectionReasonFields = ({ control, presetReasons, isLocked }: CorrectionReasonFieldsProps): ReactNode => {
  const { field } = useController({ control, name: 'reason' })

  return (
    <>
      <SectionTitle title={t('receipts.correction.reasonTitle')} />
      {!isLocked && (
        <ChipRow wraps>
          {presetReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        returnKeyType="done"
        editable={!isLocked}
      />
    </>
  )
}

export default CorrectionReasonFields
