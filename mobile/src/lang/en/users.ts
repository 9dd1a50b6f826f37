export const users = {
  count: { one: '1 person', other: '%{count} people' },
  search: 'Search name or email',
  role: 'Role',
  status: 'Status',
  allLocations: 'all locations',
  loadError: 'Couldn’t load users',
  statuses: { active: 'Active', invited: 'Invited', disabled: 'Disabled' },
}
