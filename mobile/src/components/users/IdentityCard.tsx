import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Avatar from '@/components/Avatar'
import Card from '@/components/Card'
import Text from '@/components/Text'
import type { UserSummary } from '@/services/generated'
import { spacing } from '@/theme/layout'

interface IdentityCardProps extends PropsWithChildren {
  user: Pick<UserSummary, 'name' | 'email'>
}

/** The children are status pills. */
const IdentityCard = ({ user, children }: IdentityCardProps): ReactNode => (
  <Card style={styles.card}>
    <Avatar name={user.name} variant="large" />
    <View style={styles.text}>
      <Text variant="header" weight="bold">
        {user.name}
      </Text>
      <Text selectable variant="secondary" color="textMuted">
        {user.email}
      </Text>
      {children ? <View style={styles.pills}>{children}</View> : null}
    </View>
  </Card>
)

const styles = StyleSheet.create({
  // A name or email that does not fit beside the avatar moves below it and takes the full width.
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
  text: { flexShrink: 1, justifyContent: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
})

export default IdentityCard
