import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import { useCurrency } from '@/hooks/useSession'
import type { AccountStatement } from '@/services/generated'
import { formatDateRange } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { formatClosingLabel, listSummaryLines } from '@/utils/statement'
import { joinDetails } from '@/utils/text'

interface StatementSummaryProps {
  statement: AccountStatement
}

const StatementSummary = ({ statement }: StatementSummaryProps): ReactNode => {
  const currency = useCurrency()

  return (
    <AmountCard
      label={formatClosingLabel(statement)}
      amountText={formatMoney(Math.abs(statement.closingBalanceMinor), currency)}
      caption={joinDetails(formatDateRange(statement), formatKilograms(statement.totals.quantityKg))}
    >
      <Divider dashed />
      {listSummaryLines(statement, currency).map((line) => (
        <DetailRow key={line.label} {...line} />
      ))}
    </AmountCard>
  )
}

export default StatementSummary
