import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FormTextField from '@/components/FormTextField'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'
import type { Correction, CorrectionInput } from '@/utils/fillCorrection'

const COMMON_REASONS = {
  replace: [t('receipts.correction.reasons.quantity'), t('receipts.correction.reasons.payment')],
  void: [t('receipts.correction.reasons.noGas'), t('receipts.correction.reasons.duplicate')],
}

interface CorrectionReasonFieldsProps {
  control: Control<CorrectionInput, unknown, Correction>
  mode: CorrectionInput['mode']
  isLocked: boolean
}

const CorrectionReasonFields = ({ control, mode, isLocked }: CorrectionReasonFieldsProps): ReactNode => {
  const { field } = useController({ control, name: 'reason' })

  return (
    <>
      <SectionTitle title={t('receipts.correction.reasonTitle')} />
      {!isLocked && (
        <ChipRow wraps>
          {COMMON_REASONS[mode].map((reason) => (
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
