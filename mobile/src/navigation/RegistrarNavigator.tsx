import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import PhotoViewerScreen from '@/screens/common/vehicles/PhotoViewerScreen'
import ReplaceTagScreen from '@/screens/common/vehicles/ReplaceTagScreen'
import VehicleDetailScreen from '@/screens/common/vehicles/VehicleDetailScreen'
import VehicleEditScreen from '@/screens/common/vehicles/VehicleEditScreen'
import RegistrationFormScreen from '@/screens/registrar/RegistrationFormScreen'
import RegistrationRescanScreen from '@/screens/registrar/RegistrationRescanScreen'
import RegistrationScanScreen from '@/screens/registrar/RegistrationScanScreen'
import RegistrationSuccessScreen from '@/screens/registrar/RegistrationSuccessScreen'
import SubmissionsScreen from '@/screens/registrar/SubmissionsScreen'
import VehicleSearchScreen from '@/screens/registrar/VehicleSearchScreen'

import type { Destination } from './Destination'
import HomeTabs from './HomeTabs'
import RoleStack from './RoleStack'
import { Stack } from './Stack'

const DESTINATIONS: Destination[] = [
  {
    name: 'RegistrationScan',
    component: RegistrationScanScreen,
    icon: 'qrcode-scan',
    label: t('common.destinations.scan'),
  },
  {
    name: 'Submissions',
    component: SubmissionsScreen,
    icon: 'clipboard-text-outline',
    label: t('common.destinations.submissions'),
  },
]

const RegistrarHome = (): ReactNode => <HomeTabs destinations={DESTINATIONS} />

const RegistrarNavigator = (): ReactNode => (
  <RoleStack home={RegistrarHome}>
    <Stack.Screen name="RegistrationForm" component={RegistrationFormScreen} />
    <Stack.Screen name="RegistrationRescan" component={RegistrationRescanScreen} />
    <Stack.Screen name="RegistrationSuccess" component={RegistrationSuccessScreen} />
    <Stack.Screen name="VehicleSearch" component={VehicleSearchScreen} />
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
    <Stack.Screen name="ReplaceTag" component={ReplaceTagScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </RoleStack>
)

export default RegistrarNavigator
