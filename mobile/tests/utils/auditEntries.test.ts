import { zAuditAction } from '@/services/generated/zod.gen'
import { formatAuditAmount, formatAuditSentence } from '@/utils/auditEntries'

import { buildAuditEntry } from '../support/auditEntries'

const NAIRA = { code: 'NGN', exponent: 2 }

it.each(zAuditAction.options)('has a sentence without a missing value for %s', (action) => {
  expect(formatAuditSentence(buildAuditEntry({ action }, { label: 'Arm A' }))).toMatch(/^Idris Bello [^[_]+$/)
})

it('keeps special characters in a name', () => {
  const entry = buildAuditEntry({ action: 'account.created', subject: 'A$& "Ọ̀yọ́" <Ltd>' })

  expect(formatAuditSentence(entry)).toBe('Idris Bello added the account A$& "Ọ̀yọ́" <Ltd>')
})

it.each([
  [{ action: 'fill.created', entity: 'fill' }, { amountMinor: 525_000, quantityKg: '10.500' }, '₦5,250.00 · 10.5 kg'],
  [{ action: 'location.price_created', entity: 'location' }, { amountMinor: 50_000 }, '₦500.00 /kg'],
  [{ action: 'account.adjusted', entity: 'account' }, { amountMinor: 50_000 }, '+₦500.00'],
  [{ action: 'cash_handover.created', entity: 'cash_handover' }, { amountMinor: 0 }, '₦0.00'],
  [{ action: 'vehicle.approved', entity: 'vehicle' }, {}, null],
] as const)('formats the amount of %j', (values, details, expectedText) => {
  expect(formatAuditAmount(buildAuditEntry(values, details), NAIRA)).toBe(expectedText)
})
