import { type ReactNode, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import AmountCard from '@/components/handovers/AmountCard'
import ScrollContent from '@/components/ScrollContent'
import { useCreateHandover } from '@/hooks/useHandovers'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { getErrorCode } from '@/services/ApiError'
import type { PendingHandover } from '@/services/generated'
import type { Confirmation } from '@/stores/confirmationStore'
import { buildCashCountSchema, describeDifference, previewDifferenceMinor } from '@/utils/cashCount'
import { formatRecentTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'
import { showToast } from '@/utils/toast'

const UNCONFIRMED_EXIT: Confirmation = {
  title: t('handovers.count.leaveTitle'),
  message: t('handovers.count.leaveMessage'),
  confirmLabel: t('fill.unconfirmed.leave'),
  cancelLabel: t('fill.unconfirmed.stay'),
}

interface CashCountFormProps {
  snapshot: PendingHandover
  onSnapshotStale: () => void
  onRecorded: (handoverId: string) => void
}

const CashCountForm = ({ snapshot, onSnapshotStale, onRecorded }: CashCountFormProps): ReactNode => {
  const { fillerId, fillerName, locationId, countMarker, expectedMinor } = snapshot
  const currency = useCurrency()
  const [initialExpectedMinor] = useState(expectedMinor)
  const form = useZodForm(buildCashCountSchema(expectedMinor, currency), {
    cashCountedMinor: '',
    slipsMinor: '',
    note: '',
  })
  const { control, formState, clearErrors } = form
  const [cashCountedMinor, slipsMinor] = useWatch({ control, name: ['cashCountedMinor', 'slipsMinor'] })
  const differenceMinor = previewDifferenceMinor({ cashCountedMinor, slipsMinor }, expectedMinor, currency)
  const { submit, isPending, isUnconfirmed } = useCreateHandover()
  const isLocked = isPending || isUnconfirmed
  const { disableGuard } = useLeaveGuard(formState.isDirty, isLocked ? UNCONFIRMED_EXIT : undefined)

  // The note's error names one difference, so it does not outlive it.
  useEffect(() => clearErrors('note'), [clearErrors, differenceMinor])

  const submitForm = form.handleSubmit((count) =>
    submit(
      { ...count, fillerId, locationId, countMarker, expectedMinor },
      {
        onSuccess: (handover) => {
          disableGuard()
          showToast(t('handovers.count.recorded', { name: fillerName }))
          onRecorded(handover.id)
        },
        onError: (error) => {
          showSubmitError(form, error)
          if (getErrorCode(error) === 'handover_changed') {
            onSnapshotStale()
          }
        },
      },
    ),
  )

  return (
    <ScrollContent
      footer={
        <>
          {isUnconfirmed && <Banner tone="warning" text={t('handovers.count.unconfirmed')} isAnnounced />}
          {!isUnconfirmed && differenceMinor !== null && (
            <Banner {...describeDifference(differenceMinor, currency)} isAnnounced={false} />
          )}
          <Button
            label={t(isUnconfirmed ? 'common.tryAgain' : 'handovers.count.submit')}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <AmountCard
        label={t('handovers.count.expectedFrom', { name: fillerName })}
        amountMinor={expectedMinor}
        caption={joinDetails(
          t('handovers.cashFillCount', { count: snapshot.totals.cashFillCount }),
          t('handovers.until', { time: formatRecentTime(snapshot.lastFillAt, snapshot.timeZone) }),
        )}
      >
        {expectedMinor !== initialExpectedMinor && (
          <Banner
            tone="warning"
            text={t('handovers.count.changed', { amount: formatMoney(initialExpectedMinor, currency) })}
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
