import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { countRangeDays } from '@/utils/dates'

import { SAMPLES } from '../../../../../dev/fake/routes/samples'
import { fakeApi, pressButton, publishEvent, renderApp } from '../../../support/renderApp'

const { salesReport, setupReport } = SAMPLES

const stubSales = (values: Partial<typeof salesReport>) =>
  fakeApi.stubRoute('GET', '/reports/sales', { body: { ...salesReport, ...values } })

const listRequestedDayCounts = () =>
  fakeApi
    .getRequests('GET', '/reports/sales')
    .map(({ query: { startDate = '', endDate = '' } }) => countRangeDays({ startDate, endDate }))

it('names the direction of the change from the previous period', async () => {
  stubSales({ previousTotals: { ...salesReport.totals, amountMinor: salesReport.totals.amountMinor * 4 } })

  await renderApp({ role: 'admin' })

  expect(await screen.findByLabelText('Down 75%')).toBeVisible()
})

it('requests the chosen count of days', async () => {
  await renderApp({ role: 'admin' })

  fireEvent.press(await screen.findByRole('radio', { name: '30 days' }))

  await waitFor(() => expect(listRequestedDayCounts()).toContain(30))
})

describe('chart', () => {
  beforeEach(() =>
    stubSales({
      series: [
        { businessDate: '2024-01-10', hour: null, amountMinor: 525_000, quantityKg: '10.500', fillCount: 1 },
        { businessDate: '2024-01-11', hour: null, amountMinor: 400_000, quantityKg: '8.000', fillCount: 2 },
      ],
    }),
  )

  it('shows the figures of a pressed bar', async () => {
    await renderApp({ role: 'admin' })

    await pressButton('Wed 10 Jan 2024 · ₦5,250.00 · 10.5 kg · 1 fill')

    expect(screen.getByRole('status')).toHaveTextContent(/Wed 10 Jan 2024.*₦5,250\.00/)
  })

  it('steps from the selected bar to the next', async () => {
    await renderApp({ role: 'admin' })
    await pressButton(/^Wed 10 Jan/)

    await pressButton('Later')

    expect(screen.getByRole('status')).toHaveTextContent(/Thu 11 Jan 2024.*₦4,000\.00/)
  })
})

it('shows three rows of a breakdown until it is expanded', async () => {
  stubSales({
    byFiller: [1, 2, 3, 4, 5].map((id) => ({ ...salesReport.totals, fillerId: `${id}`, fillerName: `Filler ${id}` })),
  })
  await renderApp({ role: 'admin' })
  expect(await screen.findAllByText(/^Filler \d/)).toHaveLength(3)

  await pressButton('Show all 5 · By Filler')

  expect(screen.getAllByText(/^Filler \d/)).toHaveLength(5)
})

it('reports a failed attention query beside the loaded sales', async () => {
  fakeApi.stubError('GET', '/reports/attention', 403, 'forbidden')

  await renderApp({ role: 'admin' })

  expect(await screen.findByText('Couldn’t check what needs attention.')).toBeVisible()
  expect(screen.queryByText('Nothing needs attention')).toBeNull()
})

it('removes the checklist when its last step is done', async () => {
  fakeApi.stubRoute('GET', '/reports/setup', { body: { ...setupReport, hasTags: false } })
  await renderApp({ role: 'admin' })
  await screen.findByText('4 of 5 done')

  fakeApi.restoreRoute('GET', '/reports/setup')
  publishEvent('tag_batch')

  await waitFor(() => expect(screen.queryByText('Set up your station')).toBeNull())
})
