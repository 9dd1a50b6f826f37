import { getErrorCode } from './ApiError'
import * as api from './generated'

export const listLocations = async (query: api.ListLocationsData['query']): Promise<api.ListLocationsResponse> =>
  (await api.listLocations({ query })).data

export const getLocation = async (locationId: string): Promise<api.LocationDetail> =>
  (await api.getLocation({ path: { location_id: locationId } })).data

const findIdenticalLocation = async (values: api.LocationCreate): Promise<api.LocationDetail | undefined> => {
  const { items } = await listLocations({ q: values.code })
  const fields = ['code', 'name', 'timeZone', 'pricePerKgMinor'] as const
  const match = items.find((location) => fields.every((field) => location[field] === values[field]))
  return match && getLocation(match.id)
}

/** A retry after a lost response conflicts with the location that the first attempt created, and returns it. */
export const createLocation = async (body: api.LocationCreate): Promise<api.LocationDetail> => {
  try {
    return (await api.createLocation({ body })).data
  } catch (error) {
    const location = getErrorCode(error) === 'duplicate_location_code' && (await findIdenticalLocation(body))
    if (!location) {
      throw error
    }
    return location
  }
}

export const updateLocation = async (locationId: string, body: api.LocationUpdate): Promise<api.LocationDetail> =>
  (await api.updateLocation({ path: { location_id: locationId }, body })).data

export const listPrices = async (locationId: string, cursor: string | null): Promise<api.ListPricesResponse> =>
  (await api.listPrices({ path: { location_id: locationId }, query: { cursor } })).data

export const createPrice = async (locationId: string, body: api.PriceCreate): Promise<api.PriceDetail> =>
  (await api.createPrice({ path: { location_id: locationId }, body })).data

export const cancelPrice = async (priceId: string): Promise<api.PriceDetail> =>
  (await api.cancelPrice({ path: { price_id: priceId } })).data

export const createDispenser = async (locationId: string, body: api.DispenserCreate): Promise<api.DispenserSummary> =>
  (await api.createDispenser({ path: { location_id: locationId }, body })).data

export const updateDispenser = async (dispenserId: string, body: api.DispenserUpdate): Promise<api.DispenserSummary> =>
  (await api.updateDispenser({ path: { dispenser_id: dispenserId }, body })).data

export const createArm = async (dispenserId: string, body: api.ArmCreate): Promise<api.ArmDetail> =>
  (await api.createArm({ path: { dispenser_id: dispenserId }, body })).data

export const updateArm = async (armId: string, body: api.ArmUpdate): Promise<api.ArmDetail> =>
  (await api.updateArm({ path: { arm_id: armId }, body })).data
