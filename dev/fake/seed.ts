import { readFileSync } from 'node:fs'
import path from 'node:path'

import { addDays, format } from 'date-fns'

import type { VehicleDetail } from '@/services/generated'

import sampleCodes from '../sample-codes.json'
import { FakeStore, type FakeVehicle } from './FakeStore'

const PHOTO = new Uint8Array(readFileSync(path.join(__dirname, '../sample-vehicles/car-blue.jpg')))

/** Returns the UUID in the payload that the preview's scanner offers as `label`. */
const getSampleId = (label: string): string => {
  const id = sampleCodes.find((code) => code.label === label)?.payload.split(':')[1]
  if (!id) {
    throw new Error(`sample-codes.json has no code with label=${label}`)
  }
  return id
}

const getDateFromToday = (dayCount: number): string => format(addDays(Date.now(), dayCount), 'yyyy-MM-dd')

const addSampleArms = (store: FakeStore): void => {
  const lekki = store.addLocation({ code: 'LEK', name: 'Lekki Station' })
  store.setPrice(lekki, 52_000)
  store.addArm(store.addDispenser(lekki, 'Dispenser 1'), { id: getSampleId('Lekki Station, Dispenser 1, Arm A') })

  store.location.dispensers = []
  const first = store.addDispenser(store.location, 'Dispenser 1')
  const second = store.addDispenser(store.location, 'Dispenser 2')
  store.arm = store.addArm(first, { id: getSampleId('Ikeja Station, Dispenser 1, Arm A') })
  store.addArm(first, { id: getSampleId('Ikeja Station, Dispenser 1, Arm B'), label: 'Arm B' })
  store.addArm(second, { id: getSampleId('Ikeja Station, Dispenser 2, Arm A (inactive)'), active: false })
  store.addArm(second, { id: getSampleId('Ikeja Station, Dispenser 2, Arm B'), label: 'Arm B' })
}

const addSampleVehicles = (store: FakeStore): void => {
  const addVehicle = (label: string, values: Partial<VehicleDetail> = {}): FakeVehicle => {
    const vehicle = store.addVehicle({ tagId: getSampleId(label), ...values })
    store.addPhoto(vehicle, PHOTO)
    return vehicle
  }
  const advance = store.addAccount({ balanceMinor: 10_000_000, vehicleCount: 1 })
  const lowAdvance = store.addAccount({ name: 'Keke Riders', balanceMinor: 300_000, vehicleCount: 1 })
  const credit = store.addAccount({
    name: 'Coastal Haulage',
    kind: 'credit',
    creditLimitMinor: 50_000_000,
    vehicleCount: 1,
  })

  addVehicle('Approved, pays cash')
  addVehicle('Approved, advance account', { accountId: advance.id })
  addVehicle('Approved, credit account', { accountId: credit.id })
  addVehicle('Approved, low advance balance', { accountId: lowAdvance.id })
  addVehicle('Approved, longest values', { regNumber: 'WWW-9999-WWW', cylinderKg: '200.000' })
  addVehicle('Cylinder test due soon', { cylinderTestStatus: 'due_soon', cylinderTestDueOn: getDateFromToday(10) })
  addVehicle('Cylinder test overdue', { cylinderTestStatus: 'overdue', cylinderTestDueOn: getDateFromToday(-10) })
  addVehicle('Pending', { status: 'pending' })
  addVehicle('Rejected', { status: 'rejected', rejectReason: 'The photo does not show the plate.' })
  addVehicle('Suspended', { status: 'suspended', suspendReason: 'The cylinder valve leaks.' })
  store.addGateEntry(addVehicle('Already inside'))
  store.replacedTagPayloads.push(`VT:${getSampleId('Replaced tag')}`)
}

/** Returns a store with a record for each of the preview's sample codes. */
export const createSeededStore = (): FakeStore => {
  const store = new FakeStore()
  addSampleArms(store)
  addSampleVehicles(store)
  return store
}
