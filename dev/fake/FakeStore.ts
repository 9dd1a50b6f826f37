import { randomBytes, randomUUID } from 'node:crypto'

import { formatInTimeZone } from 'date-fns-tz'

import type * as api from '@/services/generated'

import logins from '../logins.json'
import { type FakeUser, getById } from './http'
import { ACCOUNT_DEFAULTS, CURRENCY, RECEIPT_DEFAULTS, STAFF, TIME_ZONE, VEHICLE_DEFAULTS } from './recordDefaults'

export type FakeVehicle = api.VehicleDetail & { tagPayload: string }

const getTimestamp = (): string => new Date().toISOString()

const generateShortCode = (prefix: string): string => `${prefix}-${randomBytes(2).toString('hex').toUpperCase()}`

/** The fake's records, stored in their response shape. Each `add` method fills in the omitted values. */
export class FakeStore {
  users: FakeUser[] = []
  locations: api.LocationDetail[] = []
  accounts: api.AccountDetail[] = []
  accountEntries: api.LedgerEntry[] = []
  vehicles: FakeVehicle[] = []
  replacedTagPayloads: string[] = []
  gateEntries: api.GateEntrySummary[] = []
  receipts: api.ReceiptDetail[] = []
  photosByUrl = new Map<string, Uint8Array<ArrayBuffer>>()
  usersByToken = new Map<string, FakeUser>()
  emailsWithCode = new Set<string>()
  writesByClientKey = new Map<string, { request: string; response: string }>()
  /** The location of the test logins, and the default of every new record. */
  location = this.addLocation({ code: 'IKJ', name: 'Ikeja Station' })
  arm = this.addArm(this.addDispenser(this.location, 'Dispenser 1'))

  constructor() {
    STAFF.forEach(({ role, name }) => this.addUser({ role, name, email: logins.emails[role] }))
    this.setPrice(this.location, 50_000)
  }

  /** Returns the test login with `role`. */
  getUser(role: api.Role): FakeUser {
    return getById(this.users, this.users.find((user) => user.role === role)?.id)
  }

  addUser(values: Pick<FakeUser, 'name' | 'email' | 'role'> & Partial<FakeUser>): FakeUser {
    const locationIds = values.role === 'admin' ? [] : (values.locationIds ?? [this.location.id])
    const user: FakeUser = {
      id: randomUUID(),
      status: 'active',
      displayStatus: 'active',
      createdAt: getTimestamp(),
      lastSignInAt: getTimestamp(),
      hasPassword: true,
      canDelete: false,
      activeSessions: [],
      invitation: null,
      accessVersion: 1,
      ...values,
      locationIds,
      locations: locationIds.map((id) => getById(this.locations, id)),
    }
    this.users.push(user)
    return user
  }

  createSession(user: FakeUser): api.SignInResult {
    const token = randomUUID()
    this.usersByToken.set(token, user)
    return { token, user: { ...user, ...CURRENCY } }
  }

  addLocation(values: Pick<api.LocationDetail, 'code' | 'name'> & Partial<api.LocationDetail>): api.LocationDetail {
    const location = {
      id: randomUUID(),
      timeZone: TIME_ZONE,
      active: true,
      isCodeLocked: false,
      currentPrice: null,
      scheduledPrices: [],
      dispensers: [],
      ...values,
    }
    this.locations.push(location)
    return location
  }

  /** A price with `effectiveFrom` stays scheduled, because the fake has no clock. */
  setPrice(location: api.LocationDetail, pricePerKgMinor: number, effectiveFrom?: string | null): api.PriceDetail {
    const price: api.PriceDetail = {
      id: randomUUID(),
      locationId: location.id,
      pricePerKgMinor,
      currency: CURRENCY.currency,
      status: effectiveFrom ? 'scheduled' : 'current',
      effectiveFrom: effectiveFrom ?? getTimestamp(),
      cancelledAt: null,
      createdAt: getTimestamp(),
      createdByName: this.getUser('admin').name,
      timeZone: location.timeZone,
    }
    if (effectiveFrom) {
      location.scheduledPrices.push(price)
    } else {
      location.currentPrice = price
    }
    return price
  }

  addDispenser(location: api.LocationDetail, label: string): api.DispenserDetail {
    const dispenser = { id: randomUUID(), locationId: location.id, label, arms: [] }
    location.dispensers.push(dispenser)
    return dispenser
  }

  addArm(dispenser: api.DispenserDetail, { id = randomUUID(), ...values }: Partial<api.ArmDetail> = {}): api.ArmDetail {
    const arm = {
      id,
      dispenserId: dispenser.id,
      label: 'Arm A',
      qrPayload: `ARM:${id}`,
      shortCode: generateShortCode('ATX1'),
      active: true,
      ...values,
    }
    dispenser.arms.push(arm)
    return arm
  }

  getDispenser(dispenserId: string): api.DispenserDetail {
    const dispensers = this.locations.flatMap((location) => location.dispensers)
    return getById(dispensers, dispenserId)
  }

  listArms(): api.ArmDetail[] {
    return this.locations.flatMap(({ dispensers }) => dispensers).flatMap(({ arms }) => arms)
  }

  addAccount(values: Partial<api.AccountDetail> = {}): api.AccountDetail {
    const account: api.AccountDetail = { id: randomUUID(), ...ACCOUNT_DEFAULTS }
    this.accounts.push(account)
    return this.updateAccount(account, values)
  }

  updateAccount(account: api.AccountDetail, values: Partial<api.AccountDetail>): api.AccountDetail {
    const { kind, creditLimitMinor, balanceMinor } = Object.assign(account, values)
    account.availableMinor = kind === 'credit' ? creditLimitMinor - balanceMinor : balanceMinor
    return account
  }

  addAccountEntry(
    account: api.AccountDetail,
    values: Pick<api.LedgerEntry, 'kind' | 'amountMinor'> & Partial<api.LedgerEntry>,
  ): api.LedgerEntry {
    this.updateAccount(account, { balanceMinor: account.balanceMinor + values.amountMinor })
    const admin = this.getUser('admin')
    const entry = {
      id: randomUUID(),
      accountId: account.id,
      balanceAfterMinor: account.balanceMinor,
      fillId: null,
      fill: null,
      isFillVoid: false,
      note: null,
      createdBy: admin.id,
      createdByName: admin.name,
      createdAt: getTimestamp(),
      timeZone: TIME_ZONE,
      businessDate: formatInTimeZone(Date.now(), TIME_ZONE, 'yyyy-MM-dd'),
      ...values,
    }
    this.accountEntries.unshift(entry)
    return entry
  }

  addVehicle({ tagId = randomUUID(), ...values }: Partial<api.VehicleDetail> = {}): FakeVehicle {
    const location = getById(this.locations, values.locationId ?? this.location.id)
    const account = this.accounts.find(({ id }) => id === values.accountId)
    const registrar = this.getUser('registrar')
    const vehicle = {
      ...VEHICLE_DEFAULTS,
      id: randomUUID(),
      regNumber: `KJA-${101 + this.vehicles.length}XA`,
      tagId,
      tagPayload: `VT:${tagId}`,
      tagShortCode: generateShortCode('7K4M'),
      locationId: location.id,
      locationName: location.name,
      accountName: account?.name ?? null,
      accountKind: account?.kind ?? null,
      submittedBy: registrar.id,
      submittedByName: registrar.name,
      submittedAt: getTimestamp(),
      ...values,
    }
    this.vehicles.push(vehicle)
    return vehicle
  }

  addPhoto(vehicle: FakeVehicle, content: Uint8Array<ArrayBuffer>): void {
    const url = `/vehicles/${vehicle.id}/photos/${randomUUID()}`
    this.photosByUrl.set(url, content)
    vehicle.photoUrls = [...vehicle.photoUrls, url]
    vehicle.photoUrl ??= url
    vehicle.version += 1
  }

  addGateEntry(vehicle: FakeVehicle, values: Partial<api.GateEntrySummary> = {}): api.GateEntrySummary {
    const { id: vehicleId, type: vehicleType, regNumber, makeModel, photoUrl, locationId, timeZone } = vehicle
    const { id: byUser, name: byUserName } = this.getUser('entry')
    const gateEntry: api.GateEntrySummary = {
      ...{ vehicleId, vehicleType, regNumber, makeModel, photoUrl, locationId, timeZone, byUser, byUserName },
      id: randomUUID(),
      at: getTimestamp(),
      decision: 'allowed',
      reason: null,
      state: values.decision === 'rejected' ? null : 'open',
      ...values,
    }
    this.gateEntries.unshift(gateEntry)
    return gateEntry
  }

  addReceipt(values: Partial<api.ReceiptDetail> = {}): api.ReceiptDetail {
    const location = getById(this.locations, values.locationId ?? this.location.id)
    const businessDate = formatInTimeZone(Date.now(), location.timeZone, 'yyyy-MM-dd')
    const sequence = String(this.receipts.length + 1).padStart(4, '0')
    const filler = this.getUser('filler')
    const receipt = {
      ...RECEIPT_DEFAULTS,
      id: randomUUID(),
      receiptNo: `${location.code}-${businessDate.replaceAll('-', '')}-${sequence}`,
      at: getTimestamp(),
      businessDate,
      locationId: location.id,
      locationName: location.name,
      armId: this.arm.id,
      byUser: filler.id,
      fillerName: filler.name,
      ...values,
    }
    this.receipts.unshift(receipt)
    return receipt
  }
}
