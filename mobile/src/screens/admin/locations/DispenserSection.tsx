import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import QrCode from '@/components/QrCode'
import RowGroup from '@/components/RowGroup'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { t } from '@/lang/i18n'
import type { DispenserDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'
import { layout, size, spacing } from '@/theme/layout'

import ActivePill from './ActivePill'
import { suggestArmLabel } from './equipment'
import NameSheet from './NameSheet'

interface DispenserSectionProps {
  dispenser: DispenserDetail
}

const DispenserSection = ({ dispenser: { id, locationId, label, arms } }: DispenserSectionProps): ReactNode => {
  const navigation = useNavigation()
  const [openSheet, setOpenSheet] = useState<'rename' | 'addArm' | null>(null)
  const renameTitle = t('locations.rename', { name: label })
  const addArmTitle = t('locations.arm.addTo', { name: label })

  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <Touchable aria-label={renameTitle} onPress={() => setOpenSheet('rename')} style={styles.title}>
          <Text variant="label" color="textMuted" style={layout.shrink}>
            {label}
          </Text>
          <Icon name="pencil-outline" color="textMuted" size={16} />
        </Touchable>
        <Button
          variant="text"
          size="small"
          label={t('locations.arm.add')}
          accessibilityLabel={addArmTitle}
          onPress={() => setOpenSheet('addArm')}
          style={styles.addButton}
        />
      </View>
      <RowGroup>
        {arms.length === 0 && (
          <Text variant="secondary" color="textMuted" style={styles.emptyText}>
            {t('locations.arm.empty')}
          </Text>
        )}
        {arms.map((arm) => (
          <ListRow
            key={arm.id}
            title={arm.label}
            subtitle={arm.shortCode}
            leading={<QrCode payload={arm.qrPayload} size={48} />}
            trailing={<ActivePill isActive={arm.active} />}
            hasChevron
            onPress={() => navigation.navigate('ArmDetail', { locationId, armId: arm.id })}
          />
        ))}
      </RowGroup>
      {openSheet === 'rename' && (
        <NameSheet
          title={renameTitle}
          initialLabel={label}
          sendRequest={(body) => LocationService.updateDispenser(id, body)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'addArm' && (
        <NameSheet
          title={addArmTitle}
          initialLabel={suggestArmLabel(arms)}
          siblings={arms}
          sendRequest={(body) => LocationService.createArm(id, body)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The title's touch targets supply the gap above the section.
  section: { marginTop: -spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: size.touchTarget },
  addButton: { paddingRight: 0 },
  emptyText: { padding: spacing.lg },
})

export default DispenserSection
