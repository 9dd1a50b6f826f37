import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import ScrollContent from '@/components/ScrollContent'
import { useIdempotentMutation } from '@/hooks/useIdempotentMutation'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import type { AccountDetail } from '@/services/generated'
import { type Confirmation, requestConfirmation } from '@/stores/confirmationStore'
import { formatAmount } from '@/utils/money'
import { showToast } from '@/utils/toast'

import AccountFields from './AccountFields'
import {
  type AccountFormValues,
  buildAccountFormSchema,
  buildCreateConfirmation,
  buildLimitConfirmation,
} from './accountFormRules'
import SubmitAction from './SubmitAction'
import { UNCONFIRMED_LEAVE_CONFIRMATION } from './unconfirmedWrite'

interface AccountFormProps {
  /** The account to edit. Without it the form adds one. */
  account?: AccountDetail
}

const AccountForm = ({ account }: AccountFormProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const form = useZodForm(buildAccountFormSchema(currency), {
    name: account?.name ?? '',
    kind: account?.kind ?? 'credit',
    creditLimitMinor: account ? formatAmount(account.creditLimitMinor, currency) : '',
    openingBalanceMinor: '',
    openingBalanceNote: '',
  })
  const { isDirty, dirtyFields } = form.formState

  // An update holds only the edited fields, so a rename never restores a limit that another Admin changed.
  const saveAccount = (values: AccountFormValues, clientKey: string): Promise<AccountDetail> =>
    account
      ? AccountService.updateAccount(account.id, {
          name: dirtyFields.name ? values.name : undefined,
          creditLimitMinor: dirtyFields.creditLimitMinor ? values.creditLimitMinor : undefined,
        })
      : AccountService.createAccount(values, clientKey)
  const mutation = useIdempotentMutation(saveAccount, ['account'])
  const isLocked = mutation.isPending || mutation.isUnconfirmed
  const { disableGuard } = useLeaveGuard(isDirty, isLocked ? UNCONFIRMED_LEAVE_CONFIRMATION : undefined)

  const buildConfirmation = (values: AccountFormValues): Confirmation | null => {
    if (!account) {
      return buildCreateConfirmation(values, currency)
    }
    return dirtyFields.creditLimitMinor ? buildLimitConfirmation(values, account, currency) : null
  }

  const submitForm = form.handleSubmit(async (values) => {
    const confirmation = mutation.isUnconfirmed ? null : buildConfirmation(values)
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return
    }
    mutation.submit(values, {
      onSuccess: ({ id, name }) => {
        showToast(t('accounts.form.saved', { name }))
        disableGuard()
        navigation.dispatch(account ? StackActions.pop() : StackActions.replace('AccountDetail', { accountId: id }))
      },
      onError: (error) => showSubmitError(form, error),
    })
  })

  return (
    <ScrollContent footer={<SubmitAction label={t('accounts.form.save')} mutation={mutation} onPress={submitForm} />}>
      <AccountFields form={form} isNew={!account} isLocked={isLocked} />
    </ScrollContent>
  )
}

export default AccountForm
