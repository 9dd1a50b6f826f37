import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import HandoverDetailScreen from '@/screens/common/handovers/HandoverDetailScreen'
import ReceiptScreen from '@/screens/common/receipts/ReceiptScreen'
import ReceiptsScreen from '@/screens/common/receipts/ReceiptsScreen'
import FillScreen from '@/screens/filler/FillScreen'
import MyCashScreen from '@/screens/filler/MyCashScreen'
import QueueScanScreen from '@/screens/filler/QueueScanScreen'
import QueueScreen from '@/screens/filler/QueueScreen'

import type { Destination } from './Destination'
import HomeTabs from './HomeTabs'
import RoleStack from './RoleStack'
import { Stack } from './Stack'

const DESTINATIONS: Destination[] = [
  { name: 'Queue', component: QueueScreen, icon: 'car-multiple', label: t('common.destinations.queue') },
  {
    name: 'Receipts',
    component: ReceiptsScreen,
    icon: 'receipt-text-outline',
    label: t('common.destinations.receipts'),
  },
  { name: 'MyCash', component: MyCashScreen, icon: 'cash-multiple', label: t('common.destinations.myCash') },
]

const FillerHome = (): ReactNode => <HomeTabs destinations={DESTINATIONS} />

const FillerNavigator = (): ReactNode => (
  <RoleStack home={FillerHome}>
    <Stack.Screen name="QueueScan" component={QueueScanScreen} />
    <Stack.Screen name="Fill" component={FillScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="HandoverDetail" component={HandoverDetailScreen} />
  </RoleStack>
)

export default FillerNavigator
