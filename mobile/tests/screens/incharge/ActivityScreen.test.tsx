import { screen } from '@testing-library/react-native'

import { SAMPLES } from '../../../../dev/fake/routes/samples'
import { fakeApi, openTab, pressButton, renderApp } from '../../support/renderApp'

const { salesReport } = SAMPLES

it('names the date of a report that is not from today', async () => {
  const series = [{ ...salesReport.totals, businessDate: '2024-01-10', hour: 9 }]
  fakeApi.stubRoute('GET', '/reports/sales', { body: { ...salesReport, series } })
  await renderApp({ role: 'incharge' })

  await openTab('Activity')

  expect(await screen.findByText('Sales on 10 Jan 2024')).toBeOnTheScreen()
})

it('loads the totals on retry after they alone failed', async () => {
  fakeApi.stubError('GET', '/reports/sales', 403, 'forbidden')
  await renderApp({ role: 'incharge' })
  await openTab('Activity')
  await screen.findByText('Couldn’t load today’s sales.')

  fakeApi.restoreRoute('GET', '/reports/sales')
  await pressButton('Retry')

  expect(await screen.findByText('₦10,500.00')).toBeOnTheScreen()
})
