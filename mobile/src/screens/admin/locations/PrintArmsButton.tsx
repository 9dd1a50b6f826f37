import type { ReactNode } from 'react'

import Button, { type ButtonProps } from '@/components/Button'
import { useShareAction } from '@/hooks/useShareAction'
import type { LocationDetail } from '@/services/generated'
import { buildLabelSheet } from '@/utils/labelSheet'

import type { LocationArm } from './equipment'

interface PrintArmsButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  location: LocationDetail
  arms: LocationArm[]
}

const PrintArmsButton = ({ location, arms, ...buttonProps }: PrintArmsButtonProps): ReactNode => {
  const printAction = useShareAction(async (sharing) => {
    const labels = arms.map(({ qrPayload, shortCode, fullLabel }) => ({
      payload: qrPayload,
      shortCode,
      name: fullLabel,
      description: location.name,
    }))
    await sharing.printHtml(await buildLabelSheet(location.name, labels, 'large'))
  })

  return <Button icon="printer-outline" {...buttonProps} {...printAction} />
}

export default PrintArmsButton
