import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { AccountKind } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'
import { joinDetails } from '@/utils/text'

interface AccountNoticeProps {
  name: string | null
  kind: AccountKind
}

/** Highlights the customer account, because an approval lets the vehicle spend that account's money. */
const AccountNotice = ({ name, kind }: AccountNoticeProps): ReactNode => (
  <View accessible style={[layout.row, styles.notice, { backgroundColor: useColors().infoContainer }]}>
    <Icon name="wallet-outline" color="info" />
    <View style={layout.fill}>
      <Text variant="strong" color="info">
        {joinDetails(name, t(`common.paymentTypes.${kind}`))}
      </Text>
      <Text variant="small" color="info">
        {t('vehicles.accountNotice')}
      </Text>
    </View>
  </View>
)

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.control },
})

export default AccountNotice
