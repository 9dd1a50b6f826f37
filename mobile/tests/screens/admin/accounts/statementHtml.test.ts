import { buildStatementHtml } from '@/screens/admin/accounts/statementHtml'

import { SAMPLE_STATEMENT } from '../../../support/sampleStatement'

const statementHtml = buildStatementHtml(SAMPLE_STATEMENT, { code: 'NGN', exponent: 2 })

it.each([
  ['account name', '&lt;b&gt;North&lt;/b&gt; &quot;Big&quot; &amp; Sons'],
  ['location name', '&lt;b&gt;Delhi&lt;/b&gt;'],
  ['note', '&lt;b&gt;Typo'],
])('escapes the %s', (_field, expectedText) => {
  expect(statementHtml).toContain(expectedText)
  expect(statementHtml).not.toContain('<b>')
})

it('names the receipt that a reversal corrects', () => {
  expect(statementHtml).toContain('Corrects DEL-20270131-0001')
})

it('shows an entry at its location’s time', () => {
  expect(statementHtml).toContain('23:59')
})

it('labels an overpaid closing balance as in credit', () => {
  expect(statementHtml).toContain('In credit on 31 Jan 2027')
})
