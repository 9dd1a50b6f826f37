import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'

import Button from '@/components/Button'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import FormAmountField from '@/components/FormAmountField'
import ScrollContent from '@/components/ScrollContent'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { LocationDetail, PriceCreate } from '@/services/generated'
import * as LocationService from '@/services/LocationService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { addCalendarDays, formatDateTime, formatRecentTime, getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'

import { buildPriceFormSchema } from './priceFormSchema'
import PriceStartField from './PriceStartField'

const DEFAULT_START_TIME = '06:00'

interface PriceFormProps {
  location: LocationDetail
}

const PriceForm = ({ location: { id, name, timeZone, currentPrice, scheduledPrices } }: PriceFormProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const form = useZodForm(buildPriceFormSchema(currency, timeZone), {
    pricePerKgMinor: '',
    effectiveFrom: { isScheduled: false, date: addCalendarDays(getToday(timeZone), 1), time: DEFAULT_START_TIME },
  })
  const {
    field: { value: start, onChange: setStart },
    fieldState: { error: startError },
  } = useController({ control: form.control, name: 'effectiveFrom' })
  const { disableGuard } = useLeaveGuard(form.formState.isDirty)
  const mutation = useApiMutation((body: PriceCreate) => LocationService.createPrice(id, body), ['location'])
  const submitLabel = t(start.isScheduled ? 'locations.price.schedule' : 'locations.price.setTitle')

  const submitForm = form.handleSubmit(async (body) => {
    const price = formatMoney(body.pricePerKgMinor, currency)
    const isConfirmed = await requestConfirmation({
      title: t('locations.price.confirmTitle', { price }),
      message: body.effectiveFrom
        ? t('locations.price.confirmLater', { name, time: formatDateTime(body.effectiveFrom, timeZone) })
        : t('locations.price.confirmNow', { name }),
      confirmLabel: submitLabel,
    })
    if (isConfirmed) {
      mutation.submit(body, {
        onSuccess: () => {
          showToast(t(body.effectiveFrom ? 'locations.price.savedLater' : 'locations.price.savedNow', { price }))
          disableGuard()
          navigation.goBack()
        },
        onError: (error) => showSubmitError(form, error),
      })
    }
  })

  return (
    <ScrollContent footer={<Button label={submitLabel} isBusy={mutation.isPending} onPress={submitForm} />}>
      <Card>
        <DetailRow
          label={t('locations.price.current')}
          value={currentPrice ? formatMoney(currentPrice.pricePerKgMinor, currency) : t('locations.price.notSet')}
        />
        {scheduledPrices.map((price) => (
          <DetailRow
            key={price.id}
            label={t('locations.price.from', { time: formatRecentTime(price.effectiveFrom, timeZone) })}
            value={formatMoney(price.pricePerKgMinor, currency)}
          />
        ))}
      </Card>
      <FormAmountField
        control={form.control}
        name="pricePerKgMinor"
        label={t('locations.price.newPrice')}
        returnKeyType="done"
      />
      <PriceStartField value={start} timeZone={timeZone} errorText={startError?.message} onChange={setStart} />
    </ScrollContent>
  )
}

export default PriceForm
