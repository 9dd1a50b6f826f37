import { screen, waitFor } from '@testing-library/react-native'

import { buildAuditEntry } from '../../support/auditEntries'
import { fakeApi, openDrawerDestination, pressButton, renderApp } from '../../support/renderApp'

const openAuditLog = async (...entryArguments: Parameters<typeof buildAuditEntry>) => {
  fakeApi.stubRoute('GET', '/audit-log', { body: { items: [buildAuditEntry(...entryArguments)], nextCursor: null } })
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Audit log')
}

it.each([
  ['user.updated', 'entry', 'filler', 'Role: Entry Boy → Filler Boy'],
  ['user.created', null, 'filler', 'Role: Filler Boy'],
  ['user.deleted', 'entry', null, 'Role: Entry Boy'],
] as const)('shows the values of %s', async (action, oldValue, newValue, expectedText) => {
  await openAuditLog({ action, entity: 'user' }, { changes: [{ field: 'role', oldValue, newValue }] })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('gives the start of a price in the location’s time zone', async () => {
  await openAuditLog(
    { action: 'location.price_created', entity: 'location', timeZone: 'Asia/Kolkata', locationName: 'Delhi' },
    { amountMinor: 52_000, effectiveFrom: '2027-01-31T18:30:00Z' },
  )

  expect(await screen.findByText('From 1 Feb 2027, 00:00, station time')).toBeOnTheScreen()
})

it.each([
  ['user.updated', 'user', '/users/subject'],
  ['location.updated', 'location', '/locations/subject'],
  ['tag_batch.created', 'tag_batch', '/tag-batches/subject'],
  ['account.updated', 'account', '/accounts/subject'],
  ['cash_handover.created', 'cash_handover', '/cash-handovers/subject'],
] as const)('opens the subject of %s', async (action, entity, expectedPath) => {
  await openAuditLog({ action, entity, entityId: 'subject' })

  await pressButton(/^Idris Bello/)

  await waitFor(() => expect(fakeApi.getRequests('GET', expectedPath)).not.toHaveLength(0))
})

it.each([
  ['vehicle.approved', 'vehicle'],
  ['gate_entry.allowed', 'gate_entry'],
  ['fill.created', 'fill'],
] as const)('allows no line break inside the registration number of %s', async (action, entity) => {
  await openAuditLog({ action, entity, subject: 'KJA-482' })

  expect(await screen.findByText('KJA-\u2060482')).toBeOnTheScreen()
})

it('omits the subject from a sentence that has none', async () => {
  await openAuditLog({ action: 'user.password_set', entity: 'user', subject: 'Idris Bello' })

  expect(await screen.findByText('Idris Bello set a new password')).toBeOnTheScreen()
})
