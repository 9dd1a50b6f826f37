import { i18n, t } from '@/lang/i18n'
import type { FieldChange } from '@/services/generated'

import { formatDate } from './dates'
import { type Currency, formatMoney } from './money'
import { formatKilograms } from './quantity'
import { parseScannedCode } from './scanCodes'

export interface FieldChangeText {
  label: string
  oldText: string
  newText: string
}

const formatStringValue = (field: string, value: string): string => {
  switch (field) {
    case 'role':
      return i18n.t(['common.roles', value])
    case 'type':
      return i18n.t(['common.vehicleTypes', value])
    case 'status':
      // Vehicles and users share this field name, and have no status in common.
      return i18n.t(['common.vehicleStatuses', value], { defaults: [{ scope: ['audit.statuses', value] }] })
    case 'cylinderKg':
      return formatKilograms(value)
    case 'cylinderTestDueOn':
      return formatDate(value)
    case 'tag':
      return parseScannedCode(value)?.text ?? value
    case 'timeZone':
      return value.replaceAll('_', ' ')
    default:
      return value
  }
}

const formatValue = (field: string, value: FieldChange['newValue'], currency: Currency): string => {
  if (typeof value === 'string') {
    return formatStringValue(field, value)
  }
  // The only audited number is `creditLimitMinor`, and the only boolean is `active`.
  if (typeof value === 'number') {
    return formatMoney(value, currency)
  }
  if (typeof value === 'boolean') {
    return t(value ? 'audit.statuses.active' : 'audit.statuses.inactive')
  }
  // Only an Admin, who covers every location, is assigned none.
  if (field === 'locations' && value?.length === 0) {
    return t('users.allLocations')
  }
  return value?.join(', ') || t('audit.noValue')
}

export const formatFieldChange = ({ field, oldValue, newValue }: FieldChange, currency: Currency): FieldChangeText => ({
  label: i18n.t(['audit.fields', field], { defaultValue: t('audit.unknownField') }),
  oldText: formatValue(field, oldValue, currency),
  newText: formatValue(field, newValue, currency),
})
