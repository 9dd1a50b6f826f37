import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import type { ShareAction } from '@/hooks/useShareAction'
import { layout, radius, spacing } from '@/theme/layout'

interface ShareTileProps extends ShareAction {
  icon: IconName
  label: string
}

const ShareTile = ({ icon, label, isBusy, onPress }: ShareTileProps): ReactNode => (
  <Touchable aria-label={label} aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={layout.fill}>
    <Card style={styles.tile}>
      <View style={styles.icon}>{isBusy ? <Spinner /> : <Icon name={icon} />}</View>
      <Text variant="secondary" weight="medium" align="center">
        {label}
      </Text>
    </Card>
  </Touchable>
)

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  icon: { height: 26, justifyContent: 'center' },
})

export default ShareTile
