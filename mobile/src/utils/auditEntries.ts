import { t } from '@/lang/i18n'
import type { AuditLogEntry } from '@/services/generated'

import { formatTime } from './dates'
import { type Currency, formatMoney, formatSignedMoney } from './money'
import { formatKilograms } from './quantity'
import { joinDetails } from './text'

/** `Idris Bello approved KJA-482-XA` */
export const formatAuditSentence = ({ action, userName, subject, details }: AuditLogEntry): string =>
  t(`audit.actions.${action}`, { user: userName, subject, label: details.label })

/** `₦5,250.00 · 10.5 kg`, or null for an entry without an amount. */
export const formatAuditAmount = ({ action, entity, details }: AuditLogEntry, currency: Currency): string | null => {
  const { amountMinor, quantityKg } = details
  if (amountMinor === null) {
    return null
  }
  if (action === 'account.adjusted') {
    return formatSignedMoney(amountMinor, currency)
  }
  const amount = formatMoney(amountMinor, currency)
  return entity === 'location'
    ? t('common.perKilogram', { price: amount })
    : joinDetails(amount, quantityKg && formatKilograms(quantityKg))
}

/** The phone's time and the location. The location's time, which its receipts show, is added where it differs. */
export const formatAuditCaption = ({ at, locationName, timeZone }: AuditLogEntry): string => {
  const phoneTime = formatTime(at)
  const locationTime = formatTime(at, timeZone)
  return joinDetails(
    phoneTime,
    locationTime === phoneTime
      ? locationName
      : t('audit.timeAtLocation', { time: locationTime, location: locationName }),
  )
}
