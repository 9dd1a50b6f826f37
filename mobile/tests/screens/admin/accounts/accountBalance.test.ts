import {
  calculateBalanceAfter,
  calculateCreditUsage,
  formatBalance,
  getBalanceCaption,
  getFundsWarning,
} from '@/screens/admin/accounts/accountBalance'

const NAIRA = { code: 'NGN', exponent: 2 }

it.each([
  ['credit', 50_000, '₦500.00'],
  ['credit', -50_000, '₦500.00 in credit'],
  ['advance', -50_000, '−₦500.00'],
] as const)('formats a %s balance of %i as %s', (kind, balanceMinor, expectedText) => {
  expect(formatBalance(kind, balanceMinor, NAIRA)).toBe(expectedText)
})

it.each([
  ['credit', 'topup', 300, 700],
  ['advance', 'topup', 300, 1300],
  ['credit', 'adjustment', 300, 1300],
  ['advance', 'adjustment', -300, 700],
] as const)('changes a %s balance of 1000 by a %s of %i to %i', (accountKind, kind, amountMinor, expectedMinor) => {
  expect(calculateBalanceAfter({ kind: accountKind, balanceMinor: 1000 }, { kind, amountMinor })).toBe(expectedMinor)
})

it.each([
  [250, 1000, 0.25],
  [-250, 1000, 0],
  [1250, 1000, 1],
  [0, 0, 0],
])('reports a balance of %i against a limit of %i as usage %d', (balanceMinor, limitMinor, expectedFraction) => {
  expect(calculateCreditUsage(balanceMinor, limitMinor)).toBe(expectedFraction)
})

it.each([
  ['credit', 1, false, null],
  ['credit', 1, true, 'nearLimit'],
  ['credit', 0, true, 'atLimit'],
  ['advance', 1, true, 'low'],
  ['advance', 0, true, 'empty'],
] as const)(
  'maps kind=%s, availableMinor=%i, needsAttention=%s to %s',
  (kind, availableMinor, needsAttention, expectedWarning) => {
    expect(getFundsWarning({ kind, availableMinor, needsAttention })).toBe(expectedWarning)
  },
)

it.each([
  ['advance', 100, 100, 'Low balance'],
  ['advance', -100, 0, 'Overdrawn'],
  ['credit', 900, 100, 'Owes · near limit'],
  ['credit', -100, 100, 'In credit'],
] as const)(
  'labels a flagged %s balance of %d with %d available as %s',
  (kind, balanceMinor, availableMinor, expected) => {
    expect(getBalanceCaption({ kind, balanceMinor, availableMinor, needsAttention: true })).toBe(expected)
  },
)
