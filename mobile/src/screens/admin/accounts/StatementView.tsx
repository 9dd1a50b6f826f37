import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import Button from '@/components/Button'
import Footer from '@/components/Footer'
import PagedList from '@/components/PagedList'
import ScrollContent from '@/components/ScrollContent'
import StateView from '@/components/StateView'
import { useAccountStatement } from '@/hooks/useAccounts'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { useCurrency, useCurrentUser } from '@/hooks/useSession'
import { shareApiFile, useShareAction } from '@/hooks/useShareAction'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import type { AccountOption } from '@/services/generated'
import { layout } from '@/theme/layout'
import type { DateRange } from '@/utils/dates'
import { getMonthRange, type MonthPeriod } from '@/utils/monthPeriods'
import { getBusinessDate } from '@/utils/reportPeriods'

import EntryRow from './EntryRow'
import { buildStatementFileName } from './statement'
import { buildStatementHtml } from './statementHtml'
import StatementPeriodChips from './StatementPeriodChips'
import StatementSummary from './StatementSummary'

interface StatementViewProps {
  account: AccountOption
}

const StatementView = ({ account }: StatementViewProps): ReactNode => {
  const currency = useCurrency()
  const timeZones = useCurrentUser().locations.map(({ timeZone }) => timeZone)
  const today = getBusinessDate(useCurrentTime(), timeZones)
  const [period, setPeriod] = useState<MonthPeriod | DateRange>('thisMonth')
  const range = typeof period === 'string' ? getMonthRange(period, today) : period
  const query = useAccountStatement(account.id, range)
  const statement = query.data?.pages[0]
  const periodChips = <StatementPeriodChips value={period} onChange={setPeriod} />

  const csvAction = useShareAction((sharing) =>
    shareApiFile(
      sharing,
      AccountService.getStatementCsvRoute(account.id, range),
      buildStatementFileName(account.name, range, 'csv'),
    ),
  )
  const pdfAction = useShareAction(async (sharing) => {
    if (statement) {
      await sharing.sharePdf(
        buildStatementHtml(statement, currency),
        buildStatementFileName(account.name, range, 'pdf'),
      )
    }
  })

  if (AccountService.isStatementTooLarge(query.error)) {
    return (
      <ScrollContent footer={<Button icon="table" label={t('accounts.statement.shareCsv')} {...csvAction} />}>
        {periodChips}
        <StateView
          icon="file-table-outline"
          tone="info"
          title={t('accounts.statement.tooLargeTitle')}
          message={t('accounts.statement.tooLargeMessage')}
        />
      </ScrollContent>
    )
  }

  return (
    <>
      <PagedList
        query={query}
        errorTitle={t('accounts.statement.loadError')}
        toolbar={periodChips}
        header={statement && <StatementSummary statement={statement} />}
        emptyState={
          <StateView
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('accounts.statement.emptyTitle')}
            message={t('accounts.statement.emptyMessage')}
          />
        }
        renderRow={(entry) => <EntryRow entry={entry} accountKind={account.kind} />}
      />
      <Footer>
        <View style={layout.row}>
          <Button
            variant="outlined"
            icon="table"
            label={t('accounts.statement.csv')}
            accessibilityLabel={t('accounts.statement.shareCsv')}
            {...csvAction}
          />
          <Button
            icon="share-variant-outline"
            label={t('accounts.statement.sharePdf')}
            // After a failed refetch the cached statement may be outdated, and must not reach the customer.
            disabled={!query.isSuccess}
            style={layout.fill}
            {...pdfAction}
          />
        </View>
      </Footer>
    </>
  )
}

export default StatementView
