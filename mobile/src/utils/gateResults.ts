import type { ResultHeading } from '@/components/station/ResultCard'
import type { HapticPulse } from '@/device/Device'
import { t } from '@/lang/i18n'
import type { ApiErrorCode } from '@/services/ApiError'
import type { ScanResult } from '@/services/generated'

/** `not_approved` comes from a refused Allow, which does not name the vehicle's new status. */
export type GateResult = ScanResult | 'not_approved'

const APPEARANCES: Record<GateResult, Pick<ResultHeading, 'tone' | 'icon'>> = {
  approved: { tone: 'success', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'clock' },
  rejected: { tone: 'error', icon: 'close-circle' },
  suspended: { tone: 'error', icon: 'hand-back-left' },
  test_overdue: { tone: 'error', icon: 'close-octagon' },
  not_approved: { tone: 'error', icon: 'alert-circle' },
  already_inside: { tone: 'info', icon: 'location-enter' },
  unregistered: { tone: 'neutral', icon: 'help-circle' },
  tag_replaced: { tone: 'neutral', icon: 'tag-off' },
}

export const HAPTICS_BY_RESULT: Record<GateResult, HapticPulse[]> = {
  approved: ['success'],
  pending: ['warning'],
  rejected: ['error'],
  suspended: ['error', 'error'],
  test_overdue: ['error', 'heavy'],
  not_approved: ['error', 'warning'],
  already_inside: ['light', 'light', 'light'],
  unregistered: ['heavy'],
  tag_replaced: ['heavy', 'heavy'],
}

/** The result that replaces `approved` when the server refuses Allow with this code. */
export const RESULTS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, GateResult>> = {
  already_inside: 'already_inside',
  cylinder_test_overdue: 'test_overdue',
  vehicle_not_approved: 'not_approved',
}

const REASONS_BY_RESULT: Partial<Record<GateResult, string>> = {
  pending: t('gate.reasons.notApproved'),
  rejected: t('gate.reasons.notApproved'),
  not_approved: t('gate.reasons.notApproved'),
  suspended: t('gate.reasons.suspended'),
  test_overdue: t('gate.reasons.testOverdue'),
  already_inside: t('gate.reasons.alreadyInside'),
}

export const getResultHeading = (result: GateResult): ResultHeading => ({
  ...APPEARANCES[result],
  title: t(`gate.results.${result}.title`),
  instruction: t(`gate.results.${result}.instruction`),
})

/** Returns the common reasons for a rejection, starting with the one that `result` implies. */
export const listRejectionReasons = (result: GateResult): string[] => {
  const impliedReason = REASONS_BY_RESULT[result]
  const generalReasons = [t('gate.reasons.plateMismatch'), t('gate.reasons.unsafeCylinder')]
  return impliedReason ? [impliedReason, ...generalReasons] : [...generalReasons, t('gate.reasons.noGas')]
}
