import type { ReactNode } from 'react'

import { usePendingCount } from '@/hooks/useReview'
import { t } from '@/lang/i18n'
import HandoverDetailScreen from '@/screens/common/handovers/HandoverDetailScreen'
import FillCorrectionScreen from '@/screens/common/receipts/FillCorrectionScreen'
import ReceiptScreen from '@/screens/common/receipts/ReceiptScreen'
import ReceiptsScreen from '@/screens/common/receipts/ReceiptsScreen'
import PhotoViewerScreen from '@/screens/common/vehicles/PhotoViewerScreen'
import VehicleDetailScreen from '@/screens/common/vehicles/VehicleDetailScreen'
import VehicleHistoryScreen from '@/screens/common/vehicles/VehicleHistoryScreen'
import ActivityScreen from '@/screens/incharge/ActivityScreen'
import CashCountScreen from '@/screens/incharge/CashCountScreen'
import CashScreen from '@/screens/incharge/CashScreen'
import PendingScreen from '@/screens/incharge/PendingScreen'
import ReviewScreen from '@/screens/incharge/ReviewScreen'

import type { Destination } from './Destination'
import HomeTabs from './HomeTabs'
import RoleStack from './RoleStack'
import { Stack } from './Stack'

const DESTINATIONS: Destination[] = [
  {
    name: 'Pending',
    component: PendingScreen,
    icon: 'clipboard-check-outline',
    label: t('common.destinations.pending'),
  },
  { name: 'Activity', component: ActivityScreen, icon: 'chart-bar', label: t('common.destinations.activity') },
  {
    name: 'Receipts',
    component: ReceiptsScreen,
    icon: 'receipt-text-outline',
    label: t('common.destinations.receipts'),
  },
  { name: 'Cash', component: CashScreen, icon: 'cash-multiple', label: t('common.destinations.cash') },
]

const InchargeHome = (): ReactNode => (
  <HomeTabs destinations={DESTINATIONS} badgeCounts={{ Pending: usePendingCount().count }} />
)

const InchargeNavigator = (): ReactNode => (
  <RoleStack home={InchargeHome}>
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="FillCorrection" component={FillCorrectionScreen} />
    <Stack.Screen name="CashCount" component={CashCountScreen} />
    <Stack.Screen name="HandoverDetail" component={HandoverDetailScreen} />
  </RoleStack>
)

export default InchargeNavigator
