import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'

import * as AccountService from '@/services/AccountService'
import type {
  AccountDetail,
  AccountPage,
  AccountStatement,
  ListAccountsData,
  PageLedgerEntry,
  StatementEntry,
} from '@/services/generated'
import type { DateRange } from '@/utils/dates'

import { type Page, type PagedQuery, usePagedQuery } from './usePagedQuery'

/** A registrar's rows are `AccountOption`; an Admin's are `AccountSummary`. */
export const useAccountList = (filters: ListAccountsData['query']): PagedQuery<AccountPage> =>
  usePagedQuery({
    queryKey: ['accounts', 'list', filters],
    fetchPage: (cursor) => AccountService.listAccounts({ ...filters, cursor }),
  })

/** Sends no request without `accountId`. */
export const useAccount = (accountId: string | undefined): UseQueryResult<AccountDetail> =>
  useQuery({
    queryKey: ['accounts', 'detail', accountId],
    queryFn: accountId ? () => AccountService.getAccount(accountId) : skipToken,
  })

export const useAccountLedger = (accountId: string): PagedQuery<PageLedgerEntry> =>
  usePagedQuery({
    queryKey: ['accounts', 'ledger', accountId],
    fetchPage: (cursor) => AccountService.listAccountEntries(accountId, cursor),
  })

/** The statement is a single page, so that `PagedList` can virtualise its entries. */
export const useAccountStatement = (
  accountId: string,
  range: DateRange,
): PagedQuery<AccountStatement & Page<StatementEntry>> =>
  usePagedQuery({
    queryKey: ['accounts', 'statement', accountId, range],
    fetchPage: async () => {
      const statement = await AccountService.getAccountStatement(accountId, range)
      return { ...statement, items: statement.entries, nextCursor: null }
    },
  })
