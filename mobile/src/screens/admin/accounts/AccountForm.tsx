import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import IdempotentSubmitButton from '@/components/IdempotentSubmitButton'
import ScrollContent from '@/components/ScrollContent'
import { useIdempotentForm } from '@/hooks/useIdempotentForm'
import { useIdempotentMutation } from '@/hooks/useIdempotentMutation'
import { useCurrency } from '@/hooks/useSession'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import type { AccountDetail } from '@/services/generated'
import type { Confirmation } from '@/stores/confirmationStore'
import { formatAmount } from '@/utils/money'
import { showToast } from '@/utils/toast'

import AccountFields from './AccountFields'
import {
  type AccountFormValues,
  buildAccountFormSchema,
  buildCreateConfirmation,
  buildLimitConfirmation,
} from './accountFormRules'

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
  const { dirtyFields } = form.formState

  // An update holds only the edited fields, so a rename never restores a limit that another Admin changed.
  const saveAccount = (values: AccountFormValues, clientKey: string): Promise<AccountDetail> =>
    account
      ? AccountService.updateAccount(account.id, {
          name: dirtyFields.name ? values.name : undefined,
          creditLimitMinor: dirtyFields.creditLimitMinor ? values.creditLimitMinor : undefined,
        })
      : AccountService.createAccount(values, clientKey)
  const mutation = useIdempotentMutation(saveAccount, ['account'])

  const buildConfirmation = (values: AccountFormValues): Confirmation | null => {
    if (!account) {
      return buildCreateConfirmation(values, currency)
    }
    return dirtyFields.creditLimitMinor ? buildLimitConfirmation(values, account, currency) : null
  }

  const submission = useIdempotentForm({
    form,
    mutation,
    leaveMessage: t('accounts.leaveMessage'),
    buildConfirmation,
    onSuccess: ({ id, name }) => {
      showToast(t('accounts.form.saved', { name }))
      navigation.dispatch(account ? StackActions.pop() : StackActions.replace('AccountDetail', { accountId: id }))
    },
  })

  return (
    <ScrollContent footer={<IdempotentSubmitButton label={t('accounts.form.save')} submission={submission} />}>
      <AccountFields form={form} isNew={!account} isLocked={submission.isLocked} />
    </ScrollContent>
  )
}

export default AccountForm
