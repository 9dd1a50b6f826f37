import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import AccountDetailScreen from '@/screens/admin/accounts/AccountDetailScreen'
import AccountEntryFormScreen from '@/screens/admin/accounts/AccountEntryFormScreen'
import AccountFormScreen from '@/screens/admin/accounts/AccountFormScreen'
import AccountsScreen from '@/screens/admin/accounts/AccountsScreen'
import AccountStatementScreen from '@/screens/admin/accounts/AccountStatementScreen'
import AccountVehicleLinkScreen from '@/screens/admin/accounts/AccountVehicleLinkScreen'
import AuditLogScreen from '@/screens/admin/AuditLogScreen'
import HandoversScreen from '@/screens/admin/HandoversScreen'
import ArmDetailScreen from '@/screens/admin/locations/ArmDetailScreen'
import LocationDetailScreen from '@/screens/admin/locations/LocationDetailScreen'
import LocationFormScreen from '@/screens/admin/locations/LocationFormScreen'
import LocationsScreen from '@/screens/admin/locations/LocationsScreen'
import PriceFormScreen from '@/screens/admin/locations/PriceFormScreen'
import PriceHistoryScreen from '@/screens/admin/locations/PriceHistoryScreen'
import OverviewScreen from '@/screens/admin/overview/OverviewScreen'
import TagBatchScreen from '@/screens/admin/tags/TagBatchScreen'
import TagsScreen from '@/screens/admin/tags/TagsScreen'
import UserDetailScreen from '@/screens/admin/users/UserDetailScreen'
import UserFormScreen from '@/screens/admin/users/UserFormScreen'
import UsersScreen from '@/screens/admin/users/UsersScreen'
import VehiclesScreen from '@/screens/admin/VehiclesScreen'
import HandoverDetailScreen from '@/screens/common/handovers/HandoverDetailScreen'
import FillCorrectionScreen from '@/screens/common/receipts/FillCorrectionScreen'
import ReceiptScreen from '@/screens/common/receipts/ReceiptScreen'
import ReceiptsScreen from '@/screens/common/receipts/ReceiptsScreen'
import PhotoViewerScreen from '@/screens/common/vehicles/PhotoViewerScreen'
import ReplaceTagScreen from '@/screens/common/vehicles/ReplaceTagScreen'
import VehicleDetailScreen from '@/screens/common/vehicles/VehicleDetailScreen'
import VehicleEditScreen from '@/screens/common/vehicles/VehicleEditScreen'
import VehicleHistoryScreen from '@/screens/common/vehicles/VehicleHistoryScreen'
import CashCountScreen from '@/screens/incharge/CashCountScreen'

import type { Destination } from './Destination'
import HomeDrawer from './HomeDrawer'
import RoleStack from './RoleStack'
import { Stack } from './Stack'

const DESTINATIONS: Destination[] = [
  {
    name: 'Overview',
    component: OverviewScreen,
    icon: 'view-dashboard-outline',
    label: t('common.destinations.overview'),
  },
  { name: 'Users', component: UsersScreen, icon: 'account-multiple-outline', label: t('common.destinations.users') },
  {
    name: 'Locations',
    component: LocationsScreen,
    icon: 'map-marker-outline',
    label: t('common.destinations.locations'),
  },
  { name: 'Accounts', component: AccountsScreen, icon: 'wallet-outline', label: t('common.destinations.accounts') },
  { name: 'Vehicles', component: VehiclesScreen, icon: 'car-outline', label: t('common.destinations.vehicles') },
  { name: 'Tags', component: TagsScreen, icon: 'qrcode', label: t('common.destinations.tags') },
  {
    name: 'Receipts',
    component: ReceiptsScreen,
    icon: 'receipt-text-outline',
    label: t('common.destinations.receipts'),
  },
  { name: 'Handovers', component: HandoversScreen, icon: 'cash-multiple', label: t('common.destinations.handovers') },
  {
    name: 'AuditLog',
    component: AuditLogScreen,
    icon: 'shield-check-outline',
    label: t('common.destinations.auditLog'),
  },
]

const AdminHome = (): ReactNode => <HomeDrawer destinations={DESTINATIONS} />

const AdminNavigator = (): ReactNode => (
  <RoleStack home={AdminHome}>
    <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
    <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
    <Stack.Screen name="LocationForm" component={LocationFormScreen} />
    <Stack.Screen name="PriceForm" component={PriceFormScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
    <Stack.Screen name="ArmDetail" component={ArmDetailScreen} />
    <Stack.Screen name="TagBatch" component={TagBatchScreen} />
    <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <Stack.Screen name="AccountForm" component={AccountFormScreen} />
    <Stack.Screen name="AccountEntryForm" component={AccountEntryFormScreen} />
    <Stack.Screen name="AccountStatement" component={AccountStatementScreen} />
    <Stack.Screen name="AccountVehicleLink" component={AccountVehicleLinkScreen} />
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
    <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
    <Stack.Screen name="ReplaceTag" component={ReplaceTagScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="FillCorrection" component={FillCorrectionScreen} />
    <Stack.Screen name="CashCount" component={CashCountScreen} />
    <Stack.Screen name="HandoverDetail" component={HandoverDetailScreen} />
  </RoleStack>
)

export default AdminNavigator
