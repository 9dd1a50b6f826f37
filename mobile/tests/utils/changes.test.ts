import { getChanges } from '@/utils/changes'

it('compares nested objects by value', () => {
  expect(getChanges({ account: { id: 'a' }, name: 'new' }, { account: { id: 'a' }, name: 'old' })).toEqual({
    name: 'new',
  })
})

it('includes a property that differs from only one of several baselines', () => {
  expect(getChanges({ name: 'first' }, { name: 'first' }, { name: 'second' })).toEqual({ name: 'first' })
})
