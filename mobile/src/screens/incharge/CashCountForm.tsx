import { type ReactNode, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'

import AmountCard from '@/components/AmountCard'
import Banner from '@/components/Banner'
import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import IdempotentSubmitButton from '@/components/IdempotentSubmitButton'
import ScrollContent from '@/components/ScrollContent'
import { useCreateHandover } from '@/hooks/useHandovers'
import { useIdempotentForm } from '@/hooks/useIdempotentForm'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorCode } from '@/services/ApiError'
import type { PendingHandover } from '@/services/generated'
import { buildCashCountSchema, describeDifference, previewDifferenceMinor } from '@/utils/cashCount'
import { formatRecentTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { showToast } from '@/utils/toast'

interface CashCountFormProps {
  snapshot: PendingHandover
  onSnapshotStale: () => void
  onRecorded: (handoverId: string) => void
}

const CashCountForm = ({ snapshot, onSnapshotStale, onRecorded }: CashCountFormProps): ReactNode => {
  const { fillerName, expectedMinor } = snapshot
  const currency = useCurrency()
  const [initialExpectedMinor] = useState(expectedMinor)
  const form = useZodForm(buildCashCountSchema(expectedMinor, currency), {
    cashCountedMinor: '',
    slipsMinor: '',
    note: '',
  })
  const { control, clearErrors } = form
  const [cashCountedMinor, slipsMinor, note] = useWatch({ control, name: ['cashCountedMinor', 'slipsMinor', 'note'] })
  const differenceMinor = previewDifferenceMinor({ cashCountedMinor, slipsMinor }, expectedMinor, currency)
  const difference = differenceMinor === null ? null : describeDifference(differenceMinor, currency)
  const needsNote = differenceMinor !== 0 && note.trim() === ''
  const submission = useIdempotentForm({
    form,
    mutation: useCreateHandover(snapshot),
    leaveMessage: t('handovers.count.leaveMessage'),
    onSuccess: (handover) => {
      showToast(t('handovers.count.recorded', { name: fillerName }))
      onRecorded(handover.id)
    },
    onRefusal: (error) =>
      getErrorCode(error) === 'handover_changed' ? onSnapshotStale() : showSubmitError(form, error),
  })
  const { isLocked, isUnconfirmed } = submission

  // The note's error names one difference, so it does not outlive it.
  useEffect(() => clearErrors('note'), [clearErrors, differenceMinor])

  return (
    <ScrollContent
      footer={
        <>
          {!isUnconfirmed && difference && (
            <Banner
              tone={difference.tone}
              text={needsNote ? t('handovers.count.notePrompt', { difference: difference.text }) : difference.text}
              isAnnounced={false}
            />
          )}
          <IdempotentSubmitButton label={t('handovers.count.submit')} submission={submission} />
        </>
      }
    >
      <AmountCard
        label={t('handovers.count.expectedFrom', { name: fillerName })}
        amount={expectedMinor}
        caption={joinDetails(
          t('handovers.cashFillCount', { count: snapshot.totals.cashFillCount }),
          t('handovers.until', { time: formatRecentTime(snapshot.lastFillAt, snapshot.timeZone) }),
        )}
      >
        {expectedMinor !== initialExpectedMinor && (
          <Banner
            tone="warning"
            text={t('handovers.count.changed', { amount: formatMoney(initialExpectedMinor, currency) })}
            isAnnounced
          />
        )}
      </AmountCard>
      <FormAmountField
        control={control}
        name="cashCountedMinor"
        label={t('handovers.fields.cashCounted')}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('slipsMinor')}
        editable={!isLocked}
      />
      <FormAmountField
        control={control}
        name="slipsMinor"
        label={t('handovers.fields.slips')}
        helperText={t('handovers.count.slipsHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('note')}
        editable={!isLocked}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('handovers.fields.note')}
        helperText={t('handovers.count.noteHint')}
        returnKeyType="done"
        editable={!isLocked}
      />
    </ScrollContent>
  )
}

export default CashCountForm
