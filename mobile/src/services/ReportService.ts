import * as api from './generated'

export const getSalesReport = async (query: api.GetSalesReportData['query']): Promise<api.SalesReport> =>
  (await api.getSalesReport({ query })).data

export const getAttentionReport = async (): Promise<api.AttentionReport> => (await api.getAttentionReport()).data

export const getSetupReport = async (): Promise<api.SetupReport> => (await api.getSetupReport()).data
