import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Icon from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import Text from '@/components/Text'
import type { users } from '@/lang/en/users'
import { t } from '@/lang/i18n'
import type { Role, UserSummary } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'
import { formatUserLocations } from '@/utils/locationNames'
import { capitalizeText } from '@/utils/text'

import { ROLE_ICONS } from './roleIcons'

const RIGHTS: Record<Role, (keyof typeof users.rights)[]> = {
  admin: ['manageUsers', 'manageSetup', 'manageVehicles', 'superviseCash', 'readReports'],
  registrar: ['registerVehicles', 'editVehicles'],
  incharge: ['reviewVehicles', 'superviseCash', 'readActivity'],
  entry: ['decideEntry', 'readGateEntries'],
  filler: ['recordFills', 'readOwnReceipts'],
}

interface AccessCardProps {
  user: Pick<UserSummary, 'role' | 'locations'>
}

/** What `user` may do, and where. */
const AccessCard = ({ user }: AccessCardProps): ReactNode => (
  <Card>
    <View style={layout.row}>
      <IconCircle icon={ROLE_ICONS[user.role]} />
      <View style={layout.fill}>
        <Text variant="strong">{t(`common.roles.${user.role}`)}</Text>
        <Text variant="secondary" color="textMuted">
          {capitalizeText(formatUserLocations(user))}
        </Text>
      </View>
    </View>
    <Divider dashed />
    {RIGHTS[user.role].map((right) => (
      <View key={right} style={styles.right}>
        <Icon name="check" color="success" size={20} />
        <Text variant="secondary" style={layout.fill}>
          {t(`users.rights.${right}`)}
        </Text>
      </View>
    ))}
  </Card>
)

const styles = StyleSheet.create({
  right: { flexDirection: 'row', gap: spacing.sm },
})

export default AccessCard
