import { getUserChanges, userFormSchema, type UserValues } from '@/screens/admin/users/userFormRules'

const VALUES: UserValues = { name: 'Ada Obi', email: 'ada@example.com', role: 'filler', locationIds: ['a', 'b'] }

it.each<Partial<UserValues>>([
  { name: 'Ada Eze' },
  { email: 'eze@example.com' },
  { role: 'entry' },
  { locationIds: ['a'] },
  { locationIds: ['a', 'c'] },
])('returns only the change %j', (changes) => {
  expect(getUserChanges(VALUES, { ...VALUES, ...changes })).toEqual(changes)
})

it('ignores the order of locations', () => {
  expect(getUserChanges(VALUES, { ...VALUES, locationIds: ['b', 'a'] })).toEqual({})
})

it('normalises the spaces and accents of a name', () => {
  expect(userFormSchema.parse({ ...VALUES, name: ' Ade\u0301   Obi ' }).name).toBe('Ad\u00e9 Obi')
})
