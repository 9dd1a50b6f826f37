import { t } from '@/lang/i18n'
import type { Confirmation } from '@/stores/confirmationStore'

/** Replaces the discard question while a money write may have been committed. */
export const UNCONFIRMED_LEAVE_CONFIRMATION: Confirmation = {
  title: t('accounts.unconfirmed.leaveTitle'),
  message: t('accounts.unconfirmed.leaveMessage'),
  confirmLabel: t('accounts.unconfirmed.leave'),
  cancelLabel: t('accounts.unconfirmed.stay'),
  isDestructive: true,
}
