import { randomBytes, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import * as api from '@/services/generated'

import { type ApiSession, createCodeSession } from './apiSessions'
import { PROJECT_DIRECTORY } from './servers'

export const PRICE_PER_KG_MINOR = 50_000

type StaffRole = Exclude<api.Role, 'admin'>

const STAFF_NAMES = { registrar: 'Rita Eze', incharge: 'Idris Bello', entry: 'Efe Okoro', filler: 'Femi Ade' }

export const generateSuffix = (): string => randomBytes(3).toString('hex').toUpperCase()

export const generateTagPayload = (): string => `VT:${randomUUID()}`

/** A new location with a price of 500.00 and one arm. Its staff and vehicles belong to one test. */
export class Station {
  private readonly staff = new Map<StaffRole, Promise<ApiSession>>()

  private constructor(
    private readonly apiUrl: string,
    readonly admin: ApiSession,
    readonly location: api.CreateLocationResponse,
    readonly arm: api.CreateArmResponse,
  ) {}

  static async create(apiUrl: string, admin: ApiSession): Promise<Station> {
    const { client } = admin
    const code = generateSuffix()
    const { data: location } = await api.createLocation({
      client,
      body: { code, name: `Yaba ${code}`, timeZone: 'Africa/Lagos', pricePerKgMinor: PRICE_PER_KG_MINOR },
    })
    const { data: dispenser } = await api.createDispenser({
      client,
      path: { location_id: location.id },
      body: { label: 'Dispenser 1' },
    })
    const { data: arm } = await api.createArm({
      client,
      path: { dispenser_id: dispenser.id },
      body: { label: 'Arm A' },
    })
    return new Station(apiUrl, admin, location, arm)
  }

  /** Returns this station's user with `role`, who is invited and signed in on first use. */
  getStaff(role: StaffRole): Promise<ApiSession> {
    const session = this.staff.get(role) ?? this.createStaff(role)
    this.staff.set(role, session)
    return session
  }

  async createStaff(role: StaffRole): Promise<ApiSession> {
    const email = `${role}-${randomUUID()}@example.com`
    const body = { name: STAFF_NAMES[role], email, role, locationIds: [this.location.id] }
    await api.createUser({ client: this.admin.client, body })
    return createCodeSession(this.apiUrl, email)
  }

  async createAccount(values: Omit<api.AccountCreate, 'name'>): Promise<api.CreateAccountResponse> {
    const body = { name: `Yaba Fleet ${generateSuffix()}`, ...values }
    return (await api.createAccount({ client: this.admin.client, body })).data
  }

  async createPendingVehicle(values: Partial<api.VehicleCreate> = {}): Promise<api.VehicleDetail> {
    const { client } = await this.getStaff('registrar')
    const body: api.VehicleCreate = {
      tagCode: generateTagPayload(),
      locationId: this.location.id,
      regNumber: `KJA-${generateSuffix()}`,
      ownerName: 'Metro Cabs Ltd',
      ownerPhone: '08000000117',
      type: 'car',
      makeModel: 'Toyota Corolla',
      cylinderKg: '14',
      ...values,
    }
    const { data: vehicle } = await api.createVehicle({ client, body })
    const file = new Blob([readFileSync(path.join(PROJECT_DIRECTORY, 'dev/sample-vehicles/car-blue.jpg'))])
    return (await api.uploadVehiclePhoto({ client, path: { vehicle_id: vehicle.id }, body: { file } })).data
  }

  async createApprovedVehicle(values: Partial<api.VehicleCreate> = {}): Promise<api.VehicleDetail> {
    const [{ client }, { id, version }] = await Promise.all([
      this.getStaff('incharge'),
      this.createPendingVehicle(values),
    ])
    return (await api.approveVehicle({ client, path: { vehicle_id: id }, body: { version } })).data
  }

  async createAdmittedVehicle(
    values: Partial<api.VehicleCreate> = {},
  ): Promise<api.VehicleDetail & { gateEntryId: string }> {
    const [{ client }, vehicle] = await Promise.all([this.getStaff('entry'), this.createApprovedVehicle(values)])
    const { data: gateEntry } = await api.createGateEntry({
      client,
      body: { vehicleId: vehicle.id, locationId: this.location.id, decision: 'allowed' },
    })
    return { ...vehicle, gateEntryId: gateEntry.id }
  }

  async createFill(
    values: Partial<api.FillCreate> = {},
    vehicleValues: Partial<api.VehicleCreate> = {},
  ): Promise<api.CreateFillResponse> {
    const [{ client }, { gateEntryId }] = await Promise.all([
      this.getStaff('filler'),
      this.createAdmittedVehicle(vehicleValues),
    ])
    const body: api.FillCreate = {
      clientKey: randomUUID(),
      gateEntryId,
      armId: this.arm.id,
      quantityKg: '10.5',
      paymentType: 'cash',
      expectedPricePerKgMinor: PRICE_PER_KG_MINOR,
      ...values,
    }
    return (await api.createFill({ client, body })).data
  }
}
