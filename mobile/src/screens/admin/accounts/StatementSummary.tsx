import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import { useCurrency } from '@/hooks/useSession'
import type { AccountStatement } from '@/services/generated'
import { formatDateRange } from '@/utils/dates'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

import { formatClosingLabel, listSummaryLines } from './statement'

interface StatementSummaryProps {
  statement: AccountStatement
}

const StatementSummary = ({ statement }: StatementSummaryProps): ReactNode => {
  const currency = useCurrency()

  return (
    <AmountCard
      label={formatClosingLabel(statement)}
      amount={Math.abs(statement.closingBalanceMinor)}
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
