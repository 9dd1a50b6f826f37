import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import { size, spacing } from '@/theme/layout'
import { showToast } from '@/utils/toast'
import { formatPhone } from '@/utils/vehicleText'

interface OwnerPhoneRowProps {
  name: string
  phone: string
}

/** A detail row that calls the owner. */
const OwnerPhoneRow = ({ name, phone }: OwnerPhoneRowProps): ReactNode => {
  const { dialPhone } = useDevice()
  const callOwner = (): Promise<void> => dialPhone(phone).catch(() => showToast(t('vehicles.callError'), 'error'))

  return (
    <Touchable aria-label={t('vehicles.callOwner', { name, phone })} onPress={callOwner} style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {t('vehicles.fields.phone')}
      </Text>
      <Icon name="phone" color="primary" size={18} />
      <Text weight="medium" color="primary" style={styles.value}>
        {formatPhone(phone)}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the row.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touchTarget,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
  label: { flexGrow: 1, fontSize: 15 },
  value: { flexShrink: 1, fontSize: 15 },
})

export default OwnerPhoneRow
