import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

const CORNERS_PATH =
  'M1 20V8a7 7 0 0 1 7-7h12M80 1h12a7 7 0 0 1 7 7v12M99 80v12a7 7 0 0 1-7 7H80M20 99H8a7 7 0 0 1-7-7V80'

interface ScanFrameProps {
  prompt: string
  isBusy: boolean
}

const ScanFrame = ({ prompt, isBusy }: ScanFrameProps): ReactNode => {
  const colors = useColors()

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.brand} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={[layout.row, styles.prompt, { backgroundColor: colors.scrim }]}>
        {isBusy && <Spinner color="onHeader" />}
        <Text variant="button" color="onHeader" align="center" style={layout.shrink}>
          {prompt}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: 56,
    pointerEvents: 'none',
  },
  frame: { width: 250, height: 250, flexShrink: 1 },
  prompt: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.pill },
})

export default ScanFrame
