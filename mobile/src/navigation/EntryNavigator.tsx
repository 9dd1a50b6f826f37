import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import GateCardScreen from '@/screens/entry/GateCardScreen'
import GateScanScreen from '@/screens/entry/GateScanScreen'
import GateTodayScreen from '@/screens/entry/GateTodayScreen'

import type { Destination } from './Destination'
import HomeTabs from './HomeTabs'
import RoleStack from './RoleStack'
import { Stack } from './Stack'

const DESTINATIONS: Destination[] = [
  { name: 'GateScan', component: GateScanScreen, icon: 'qrcode-scan', label: t('common.destinations.scan') },
  { name: 'GateToday', component: GateTodayScreen, icon: 'history', label: t('common.destinations.today') },
]

const EntryHome = (): ReactNode => <HomeTabs destinations={DESTINATIONS} />

const EntryNavigator = (): ReactNode => (
  <RoleStack home={EntryHome}>
    <Stack.Screen name="GateCard" component={GateCardScreen} />
  </RoleStack>
)

export default EntryNavigator
