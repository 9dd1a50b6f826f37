import type { ReactNode } from 'react'

import Button, { type ButtonProps } from '@/components/Button'
import { useCloseGateEntry } from '@/hooks/useGateEntries'
import { t } from '@/lang/i18n'
import { requestConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

interface DepartureButtonProps extends Pick<ButtonProps, 'disabled' | 'style'> {
  gateEntryId: string
  regNumber: string
  onClosed?: () => void
}

/** "Left without filling": asks for confirmation, then closes the open gate entry. */
const DepartureButton = ({ gateEntryId, regNumber, onClosed, ...buttonProps }: DepartureButtonProps): ReactNode => {
  const { submit, isPending } = useCloseGateEntry()

  const handleClosed = (): void => {
    showToast(t('gate.departure.done', { regNumber }))
    onClosed?.()
  }

  const confirmDeparture = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('gate.departure.title', { regNumber }),
      message: t('gate.departure.message'),
      confirmLabel: t('gate.departure.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      submit(gateEntryId, { onSuccess: handleClosed })
    }
  }

  return (
    <Button
      {...buttonProps}
      variant="text"
      size="small"
      icon="location-exit"
      label={t('gate.departure.action')}
      accessibilityLabel={t('gate.departure.actionFor', { regNumber })}
      isBusy={isPending}
      onPress={confirmDeparture}
    />
  )
}

export default DepartureButton
