import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountKind, StatementEntry } from '@/services/generated'
import { formatBalance } from '@/utils/accountBalance'
import { formatRecentTime } from '@/utils/dates'
import { formatSignedMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { getCorrectionText, getEntryTitle } from '@/utils/statement'
import { joinDetails } from '@/utils/text'

import AmountColumn from './AmountColumn'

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
  const description = getCorrectionText(entry) ?? (fill ? formatKilograms(fill.quantityKg) : entry.note)

  return (
    <ListRow
      title={joinDetails(getEntryTitle(entry, accountKind), isVoid && t('accounts.ledger.void'))}
      titleColor={isVoid ? 'textMuted' : undefined}
      subtitle={joinDetails(description, formatRecentTime(entry.createdAt, entry.timeZone))}
      trailing={
        <AmountColumn
          amountText={formatSignedMoney(entry.amountMinor, currency)}
          amountColor={addsFunds ? 'success' : undefined}
          caption={formatBalance(accountKind, entry.balanceAfterMinor, currency)}
        />
      }
      onPress={fill ? () => navigation.navigate('Receipt', { receiptId: fill.id }) : undefined}
    />
  )
}

export default EntryRow
