import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import StateView from '@/components/StateView'
import CachedScanBanner from '@/components/station/CachedScanBanner'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { GateEntrySummary } from '@/services/generated'
import { spacing } from '@/theme/layout'

import GateDecisionView from './GateDecisionView'
import GateResultCard from './GateResultCard'

const GateCardScreen = ({ navigation, route }: StackScreenProps<'GateCard'>): ReactNode => {
  const { scan, cachedAt } = route.params
  const tagState = scan.tag.state === 'replaced' ? 'replaced' : 'unused'
  useScreenAwake()

  const closeCard = (): void => navigation.goBack()

  const showDecision = ({ regNumber, decision }: GateEntrySummary): void =>
    navigation.popTo('Home', { screen: 'GateScan', params: { lastDecision: { regNumber, decision } } })

  return (
    <Screen title={t('gate.title')} showsLocation isModal>
      {cachedAt !== null && <CachedScanBanner cachedAt={cachedAt} />}
      {scan.vehicle ? (
        <GateDecisionView
          scan={scan}
          vehicle={scan.vehicle}
          isCached={cachedAt !== null}
          onDecided={showDecision}
          onClose={closeCard}
        />
      ) : (
        <ScrollContent footer={<Button size="large" label={t('gate.scanNext')} onPress={closeCard} />}>
          <GateResultCard result={scan.result}>
            <View style={styles.advice}>
              <StateView
                icon="qrcode-remove"
                tone="neutral"
                title={t(`gate.unlinkedTag.${tagState}.title`)}
                message={t(`gate.unlinkedTag.${tagState}.message`)}
              />
            </View>
          </GateResultCard>
        </ScrollContent>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  advice: { paddingVertical: spacing.xl },
})

export default GateCardScreen
