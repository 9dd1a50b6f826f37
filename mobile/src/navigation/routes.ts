import type { CompositeScreenProps, NavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ScanLookup } from '@/hooks/useScanLookup'
import type { ListVehiclesData, QueueItem, VehicleScan } from '@/services/generated'

/** The Admin's drawer destinations and the other roles' tabs. Their parameters are filters. */
export type HomeParamList = {
  Overview: undefined
  Users: undefined
  Locations: undefined
  Accounts: { needsAttention?: boolean } | undefined
  Vehicles: ListVehiclesData['query']
  Tags: undefined
  Receipts: { voided?: boolean } | undefined
  Handovers: { isShort?: boolean } | undefined
  AuditLog: undefined
  RegistrationScan: undefined
  Submissions: undefined
  Pending: undefined
  Activity: undefined
  Cash: undefined
  GateScan: { lastDecision?: { regNumber: string; decision: 'allowed' | 'rejected' } } | undefined
  GateToday: undefined
  Queue: undefined
  MyCash: undefined
}

/** Every stack screen. Each role's navigator registers only the ones that the role may open. */
export type StackParamList = {
  SignIn: undefined
  CodeRequest: { email: string; isPasswordReset: boolean }
  CodeEntry: { email: string }
  PasswordOffer: undefined
  FirstLocationPicker: undefined

  Home: NavigatorScreenParams<HomeParamList> | undefined
  Profile: undefined
  ChangePassword: undefined
  LocationPicker: undefined

  UserDetail: { userId: string }
  UserForm: { userId?: string }
  LocationDetail: { locationId: string }
  LocationForm: { locationId?: string }
  PriceForm: { locationId: string }
  PriceHistory: { locationId: string }
  ArmDetail: { locationId: string; armId: string }
  TagBatch: { batchId: string }
  AccountDetail: { accountId: string }
  AccountForm: { accountId?: string }
  AccountEntryForm: { accountId: string; kind: 'topup' | 'adjustment' }
  AccountStatement: { accountId: string }
  AccountVehicleLink: { accountId: string }

  RegistrationForm: { draftId: string }
  RegistrationRescan: { draftId: string }
  RegistrationSuccess: { vehicleId: string; regNumber: string }
  VehicleSearch: undefined
  VehicleDetail: { vehicleId: string }
  VehicleHistory: { vehicleId: string }
  VehicleEdit: { vehicleId: string }
  ReplaceTag: { vehicleId: string }
  PhotoViewer: { regNumber: string; photoUrls: string[]; initialIndex: number }
  Review: { vehicleId: string }

  GateCard: ScanLookup<VehicleScan>
  QueueScan: undefined
  Fill: { item: QueueItem; pricePerKgMinor: number | null; cachedAt: number | null }
  Receipt: { receiptId: string }
  FillCorrection: { receiptId: string }
  CashCount: { fillerId: string; locationId: string }
  HandoverDetail: { handoverId: string }
}

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>

export type HomeScreenProps<Name extends keyof HomeParamList> = CompositeScreenProps<
  { navigation: NavigationProp<HomeParamList, Name>; route: RouteProp<HomeParamList, Name> },
  NativeStackScreenProps<StackParamList>
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its default types from here
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
