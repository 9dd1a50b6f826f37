import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ListRow from '@/components/ListRow'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { CashHandoverSummary } from '@/services/generated'
import { calculateReceivedMinor, describeDifference } from '@/utils/cashCount'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface HandoverRowProps {
  handover: CashHandoverSummary
  title: string
  subtitle: string
}

/** A recorded handover with its difference after corrections. It opens the handover. */
const HandoverRow = ({ handover, title, subtitle }: HandoverRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const difference = describeDifference(handover.correctedDifferenceMinor, currency)
  const isCorrected = handover.correctedExpectedMinor !== handover.expectedMinor

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(subtitle, isCorrected && t('handovers.corrected'))}
      trailing={
        <View style={styles.amounts}>
          <Text variant="strong" tabular>
            {formatMoney(calculateReceivedMinor(handover), currency)}
          </Text>
          <Text variant="secondary" weight="medium" color={difference.tone}>
            {difference.text}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
    />
  )
}

const styles = StyleSheet.create({
  amounts: { marginLeft: 'auto', alignItems: 'flex-end' },
})

export default HandoverRow
