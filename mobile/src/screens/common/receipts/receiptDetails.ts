import { t } from '@/lang/i18n'
import type { ReceiptDetail } from '@/services/generated'
import { formatDateTime } from '@/utils/dates'

export interface ReceiptField {
  label: string
  value: string
}

/** The screen and plain text differ in the characters that they can show. */
export interface ReceiptFormat {
  formatAmount: (amountMinor: number) => string
  separator: string
}

const formatBalance = (receipt: ReceiptDetail, { formatAmount }: ReceiptFormat): string | null => {
  const balanceMinor = receipt.balanceAfterMinor
  if (balanceMinor === null) {
    return null
  }
  if (receipt.paymentType !== 'credit') {
    return formatAmount(balanceMinor)
  }
  const amount = formatAmount(Math.abs(balanceMinor))
  return t(balanceMinor < 0 ? 'receipts.balanceInCredit' : 'receipts.balanceOwed', { amount })
}

const omitEmptyFields = (fields: { label: string; value?: string | null }[]): ReceiptField[] =>
  fields.flatMap(({ label, value }) => (value ? [{ label, value }] : []))

/** The groups of fields that every form of a receipt shows: the screen, the image, the text and the print. */
export const buildReceiptSections = (receipt: ReceiptDetail, format: ReceiptFormat): ReceiptField[][] => {
  const unitPrice = t('common.perKilogram', { price: format.formatAmount(receipt.pricePerKgMinor) })
  const payment = [t(`common.paymentTypes.${receipt.paymentType}`), receipt.accountName].filter(Boolean)
  const voidTime = receipt.voidedAt && formatDateTime(receipt.voidedAt, receipt.timeZone)

  const fillFields = [
    { label: t('receipts.fields.vehicle'), value: receipt.regNumber },
    { label: t('receipts.fields.arm'), value: [receipt.dispenserLabel, receipt.armLabel].join(format.separator) },
    { label: t('receipts.fields.quantity'), value: t('common.kilograms', { value: receipt.quantityKg }) },
    { label: t('receipts.fields.unitPrice'), value: unitPrice },
  ]
  const paymentFields = [
    { label: t('receipts.fields.payment'), value: payment.join(format.separator) },
    { label: t('receipts.fields.balanceAfter'), value: formatBalance(receipt, format) },
    { label: t('receipts.fields.filler'), value: receipt.fillerName },
  ]
  const correctionFields = [
    { label: t('receipts.fields.replaces'), value: receipt.replacesReceiptNo },
    { label: t('receipts.fields.voidedAt'), value: voidTime },
    { label: t('receipts.fields.voidedBy'), value: receipt.voidedByName },
    { label: t('common.reason'), value: receipt.voidReason },
    { label: t('receipts.fields.replacedBy'), value: receipt.replacedByReceiptNo },
  ]
  return [fillFields, paymentFields, correctionFields].map(omitEmptyFields).filter((fields) => fields.length > 0)
}
