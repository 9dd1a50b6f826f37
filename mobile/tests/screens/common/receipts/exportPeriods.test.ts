import { listExportPeriods } from '@/screens/common/receipts/exportPeriods'

it('counts today as the last of the last 7 days', () => {
  expect(listExportPeriods('2027-01-03')).toContainEqual({
    name: 'last7Days',
    range: { startDate: '2026-12-28', endDate: '2027-01-03' },
  })
})

it('defaults to the range of the date filter', () => {
  const range = { startDate: '2026-11-02', endDate: '2026-11-09' }

  expect(listExportPeriods('2027-01-03', range)[0].range).toEqual(range)
})
