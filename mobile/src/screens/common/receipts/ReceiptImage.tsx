import type { ReactNode, Ref } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ReceiptDetail } from '@/services/generated'
import { lightColors } from '@/theme/colors'
import { ColorsContext } from '@/theme/ColorsContext'
import { spacing } from '@/theme/layout'

import ReceiptCard from './ReceiptCard'

interface ReceiptImageProps {
  receipt: ReceiptDetail
  ref: Ref<View>
}

/** The off-screen copy that is captured for sharing, so the image is light and equally wide on every phone. */
const ReceiptImage = ({ receipt, ref }: ReceiptImageProps): ReactNode => (
  <View aria-hidden style={styles.offScreen}>
    {/* Android can capture only a view that it has not flattened away. */}
    <View ref={ref} collapsable={false} style={styles.image}>
      <ColorsContext value={lightColors}>
        <ReceiptCard receipt={receipt} />
      </ColorsContext>
    </View>
  </View>
)

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -5000, pointerEvents: 'none' },
  image: { width: 390, padding: spacing.lg, backgroundColor: lightColors.background },
})

export default ReceiptImage
