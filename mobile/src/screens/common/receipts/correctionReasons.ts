import { t } from '@/lang/i18n'

import type { CorrectionMode } from './fillCorrection'

export const listPresetReasons = (mode: CorrectionMode, canChangePrice: boolean): string[] => {
  if (mode === 'void') {
    return [t('receipts.correction.reasons.noGas'), t('receipts.correction.reasons.mistake')]
  }
  const reasons = [t('receipts.correction.reasons.quantity'), t('receipts.correction.reasons.payment')]
  return canChangePrice ? [...reasons, t('receipts.correction.reasons.price')] : reasons
}
