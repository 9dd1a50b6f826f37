import type { ReactNode } from 'react'
import QRCode from 'react-native-qrcode-svg'

import { useColors } from '@/theme/ColorsContext'

/** Four modules of the 29 that a tag or arm payload needs. */
const QUIET_ZONE_RATIO = 4 / 29

interface QrCodeProps {
  payload: string
  /** The side length, including the quiet zone. */
  size: number
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
const QrCode = ({ payload, size }: QrCodeProps): ReactNode => {
  const { qrForeground, qrBackground } = useColors()
  return (
    <QRCode
      value={payload}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={qrForeground}
      backgroundColor={qrBackground}
    />
  )
}

export default QrCode
