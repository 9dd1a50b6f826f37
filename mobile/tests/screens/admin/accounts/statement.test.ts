import { buildStatementFileName, listSummaryLines } from '@/screens/admin/accounts/statement'

import { SAMPLE_STATEMENT } from '../../../support/sampleStatement'

it.each([
  ['Ọ̀ṣun / "Big", Ltd', 'statement-Osun-Big-Ltd-2027-01-01-2027-01-31.pdf'],
  ['परिवहन', 'statement-2027-01-01-2027-01-31.pdf'],
])('builds a portable file name for %s', (accountName, expectedName) => {
  expect(buildStatementFileName(accountName, SAMPLE_STATEMENT, 'pdf')).toBe(expectedName)
})

it('lists the changes between the opening and the closing balance', () => {
  expect(listSummaryLines(SAMPLE_STATEMENT, { code: 'NGN', exponent: 2 })).toEqual([
    { label: 'Opening balance', value: '₦500.00 in credit' },
    { label: 'Fills', value: '+₦2,000.00' },
    { label: 'Payments', value: '₦0.00' },
    { label: 'Reversed fills', value: '−₦2,000.00' },
    { label: 'Closing balance', value: '₦500.00 in credit' },
  ])
})
