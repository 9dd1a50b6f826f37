import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import IdempotentSubmitButton from '@/components/IdempotentSubmitButton'
import OptionRow from '@/components/OptionRow'
import ScrollContent from '@/components/ScrollContent'
import { useIdempotentForm } from '@/hooks/useIdempotentForm'
import { useIdempotentMutation } from '@/hooks/useIdempotentMutation'
import { useCurrency } from '@/hooks/useSession'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import type { AccountSummary } from '@/services/generated'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'

import { getBalanceState } from './accountBalance'
import {
  buildEntryConfirmation,
  buildEntryFormSchema,
  DIRECTIONS,
  type EntryFormValues,
  getEntryAction,
} from './entryFormRules'

interface EntryFormProps {
  account: AccountSummary
  kind: EntryFormValues['kind']
}

const EntryForm = ({ account, kind }: EntryFormProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const form = useZodForm(buildEntryFormSchema(kind, currency), { direction: 'increase', amountMinor: '', note: '' })
  const selectedDirection = useWatch({ control: form.control, name: 'direction' })
  const mutation = useIdempotentMutation(
    (values: EntryFormValues, clientKey) => AccountService.createAccountEntry(account.id, { ...values, clientKey }),
    ['account'],
  )
  const submission = useIdempotentForm({
    form,
    mutation,
    leaveMessage: t('accounts.leaveMessage'),
    buildConfirmation: (values) => buildEntryConfirmation(values, account, currency),
    onSuccess: () => {
      showToast(t(`accounts.entry.${getEntryAction(kind, account.kind)}.saved`))
      navigation.goBack()
    },
  })
  const { isLocked } = submission
  const balanceLabel = t(`accounts.balance.labels.${getBalanceState(account.kind, account.balanceMinor)}`)

  return (
    <ScrollContent footer={<IdempotentSubmitButton label={t('common.continue')} submission={submission} />}>
      <Card>
        <DetailRow
          label={t('accounts.entry.balanceNow', { label: balanceLabel })}
          value={formatMoney(Math.abs(account.balanceMinor), currency)}
        />
      </Card>
      {kind === 'adjustment' &&
        DIRECTIONS.map((direction) => (
          <OptionRow
            key={direction}
            icon={direction === 'increase' ? 'plus-circle-outline' : 'minus-circle-outline'}
            label={t(`accounts.entry.directions.${account.kind}.${direction}`)}
            isSelected={direction === selectedDirection}
            disabled={isLocked && direction !== selectedDirection}
            onPress={() => form.setValue('direction', direction)}
          />
        ))}
      <FormAmountField
        control={form.control}
        name="amountMinor"
        label={t(`accounts.entry.amountLabels.${kind}`)}
        editable={!isLocked}
        autoFocus={kind === 'topup'}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t(`accounts.entry.noteLabels.${kind}`)}
        helperText={t(`accounts.entry.noteHelp.${kind}`)}
        editable={!isLocked}
        returnKeyType="done"
      />
    </ScrollContent>
  )
}

export default EntryForm
