import { ApiError } from './ApiError'
import * as api from './generated'

export const listAccounts = async (query: api.ListAccountsData['query']): Promise<api.AccountPage> =>
  (await api.listAccounts({ query })).data

export const getAccount = async (accountId: string): Promise<api.AccountDetail> =>
  (await api.getAccount({ path: { account_id: accountId } })).data

export const createAccount = async (values: api.AccountCreate, clientKey: string): Promise<api.AccountDetail> =>
  (await api.createAccount({ body: { ...values, clientKey } })).data

export const updateAccount = async (accountId: string, body: api.AccountUpdate): Promise<api.AccountDetail> =>
  (await api.updateAccount({ path: { account_id: accountId }, body })).data

export const listAccountEntries = async (accountId: string, cursor: string | null): Promise<api.PageLedgerEntry> =>
  (await api.listAccountEntries({ path: { account_id: accountId }, query: { cursor } })).data

export const createAccountEntry = async (
  accountId: string,
  body: api.AccountEntryCreate,
): Promise<api.AccountEntryDetail> => (await api.createAccountEntry({ path: { account_id: accountId }, body })).data

export const getAccountStatement = async (
  accountId: string,
  query: api.GetAccountStatementData['query'],
): Promise<api.AccountStatement> => (await api.getAccountStatement({ path: { account_id: accountId }, query })).data

export const getStatementCsvRoute = (
  accountId: string,
  query: api.ExportAccountStatementData['query'],
): api.ExportAccountStatementData => ({
  url: '/accounts/{account_id}/statement.csv',
  path: { account_id: accountId },
  query,
})

/** The JSON statement refuses `endDate` when the period has too many entries. The CSV has no such limit. */
export const isStatementTooLarge = (error: unknown): boolean =>
  error instanceof ApiError && error.invalidFields.includes('endDate')
