import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountRow from '@/components/AmountRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountKind, StatementEntry } from '@/services/generated'
import { formatRecentTime } from '@/utils/dates'
import { formatSignedMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { capitalizeText, joinDetails } from '@/utils/text'

import { formatBalance } from './accountBalance'
import { getCorrectionText, getEntryTitle } from './statement'

interface EntryRowProps {
  entry: StatementEntry
  accountKind: AccountKind
  isVoid?: boolean
}

/** One account entry with the running balance. An entry of a fill opens its receipt. */
const EntryRow = ({ entry, accountKind, isVoid = false }: EntryRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const { fill } = entry
  const addsFunds = accountKind === 'credit' ? entry.amountMinor < 0 : entry.amountMinor > 0
  const time = formatRecentTime(entry.createdAt, entry.timeZone)

  return (
    <AmountRow
      title={joinDetails(getEntryTitle(entry, accountKind), isVoid && t('accounts.ledger.void'))}
      titleColor={isVoid ? 'textMuted' : undefined}
      subtitle={fill ? joinDetails(formatKilograms(fill.quantityKg), time) : capitalizeText(time)}
      amountText={formatSignedMoney(entry.amountMinor, currency)}
      amountColor={addsFunds ? 'success' : undefined}
      caption={formatBalance(accountKind, entry.balanceAfterMinor, currency)}
      footnote={joinDetails(getCorrectionText(entry), entry.note)}
      onPress={fill ? () => navigation.navigate('Receipt', { receiptId: fill.id }) : undefined}
    />
  )
}

export default EntryRow
