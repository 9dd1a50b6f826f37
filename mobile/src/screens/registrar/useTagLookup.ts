import { type ScanLookup, useScanLookup } from '@/hooks/useScanLookup'
import { useActiveLocation, useCurrentUser } from '@/hooks/useSession'
import { isConnectionError } from '@/services/ApiError'
import type { VehicleScan } from '@/services/generated'
import { type Draft, type DraftTag, findDraftByTag } from '@/stores/draftStore'

export type TagLookup =
  | { state: 'draft'; draft: Draft }
  | { state: 'unused'; tag: DraftTag }
  | { state: 'linked'; lookup: ScanLookup<VehicleScan> }
  | { state: 'replaced' }

/** Tells a registrar what a tag is in use for. Offline, an unknown tag counts as unused. */
export const useTagLookup = (): ((code: string) => Promise<TagLookup>) => {
  const { id: userId } = useCurrentUser()
  const { id: locationId } = useActiveLocation()
  const { lookUpVehicle } = useScanLookup()

  const fetchScan = (code: string): Promise<ScanLookup<VehicleScan> | null> =>
    lookUpVehicle(code, locationId).catch((error: unknown) => {
      if (!isConnectionError(error)) {
        throw error
      }
      return null
    })

  return async (code) => {
    const scannedTag = { code, shortCode: code.startsWith('VT:') ? null : code }
    const lookup = findDraftByTag(userId, scannedTag) ? null : await fetchScan(code)
    const tag = lookup ? { code: lookup.scan.tag.payload, shortCode: lookup.scan.tag.shortCode } : scannedTag

    // A draft takes precedence, because its own unfinished submission may be what linked the tag.
    const draft = findDraftByTag(userId, tag)
    if (draft) {
      return { state: 'draft', draft }
    }
    if (lookup?.scan.tag.state === 'linked') {
      return { state: 'linked', lookup }
    }
    return lookup?.scan.tag.state === 'replaced' ? { state: 'replaced' } : { state: 'unused', tag }
  }
}
