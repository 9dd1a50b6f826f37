import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import FittedText from '@/components/FittedText'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import QrCode from '@/components/QrCode'
import RowGroup from '@/components/RowGroup'
import ScrollContent from '@/components/ScrollContent'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { LocationDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'

import type { LocationArm } from './equipment'
import NameSheet from './NameSheet'
import PrintArmsButton from './PrintArmsButton'
import { useActivation } from './useActivation'

interface ArmDetailsProps {
  location: LocationDetail
  arm: LocationArm
}

const ArmDetails = ({ location, arm }: ArmDetailsProps): ReactNode => {
  const [isRenaming, setIsRenaming] = useState(false)
  const activation = useActivation({
    name: arm.fullLabel,
    deactivateMessage: t('locations.arm.deactivateMessage'),
    sendUpdate: (body) => LocationService.updateArm(arm.id, body),
  })

  return (
    <ScrollContent footer={<PrintArmsButton label={t('locations.arm.print')} location={location} arms={[arm]} />}>
      {!arm.active && (
        <Banner
          tone="warning"
          text={t('locations.arm.inactiveNotice')}
          action={{ label: t('locations.activate'), onPress: activation.activate }}
        />
      )}
      <Card style={styles.codeCard}>
        <QrCode payload={arm.qrPayload} size={220} />
        <FittedText variant="display" align="center">
          {arm.shortCode}
        </FittedText>
        <Text selectable variant="caption" color="textMuted" align="center">
          {arm.qrPayload}
        </Text>
      </Card>
      <Banner tone="info" text={t('locations.arm.help')} />
      <RowGroup>
        <ListRow
          title={t('locations.arm.rename')}
          leading={<Icon name="pencil-outline" color="textMuted" />}
          onPress={() => setIsRenaming(true)}
        />
        {arm.active && (
          <ListRow
            title={t('locations.arm.deactivate')}
            titleColor="error"
            leading={<Icon name="gas-station-off-outline" color="error" />}
            trailing={activation.isPending && <Spinner />}
            onPress={activation.deactivate}
          />
        )}
      </RowGroup>
      {isRenaming && (
        <NameSheet
          title={t('locations.rename', { name: arm.label })}
          initialLabel={arm.label}
          sendRequest={(body) => LocationService.updateArm(arm.id, body)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center' },
})

export default ArmDetails
