import { useEffect, useEffectEvent, useState } from 'react'

import type { VehicleForm } from '@/components/vehicleForm/VehicleForm'
import { useDevice } from '@/device/DeviceContext'
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation'
import { type PhotoEditor, usePhotoEditor } from '@/hooks/usePhotoEditor'
import { type UploadMutation, useUploadMutation } from '@/hooks/useUploadMutation'
import { useZodForm } from '@/hooks/useZodForm'
import type { FieldChange, VehicleDetail } from '@/services/generated'
import { deletePhotoFiles } from '@/services/photoSync'
import { saveVehicleEdit } from '@/services/VehicleEditService'
import { getFormValues, type VehicleFields, vehicleFormSchema } from '@/services/vehicleFormRules'
import * as VehicleService from '@/services/VehicleService'
import { getChanges } from '@/utils/changes'
import { hasPhotoChanges, mergePhotos } from '@/utils/formPhotos'

import { listFieldChanges } from './vehicleChanges'

interface VehicleEditState {
  /** The version that the form is based on. Only `reload` advances it. */
  seenVehicle: VehicleDetail
  /** What other users changed, as found by the last reload. Null before the first one. */
  reloadedChanges: FieldChange[] | null
  form: VehicleForm
  photoEditor: PhotoEditor
  isEdited: boolean
  save: UploadMutation<VehicleFields>
  /** Fetches the current version and applies the user's edits to it. */
  reload: ApiMutation<void>
}

export const useVehicleEdit = (initialVehicle: VehicleDetail): VehicleEditState => {
  const { photos: photoFiles } = useDevice()
  const [seenVehicle, setSeenVehicle] = useState(initialVehicle)
  const [reloadedChanges, setReloadedChanges] = useState<FieldChange[] | null>(null)
  const [sentFields, setSentFields] = useState<VehicleFields[]>([])
  const [photos, setPhotos] = useState(() => mergePhotos([], initialVehicle.photoUrls))
  const form = useZodForm(vehicleFormSchema, getFormValues(seenVehicle))
  const photoEditor = usePhotoEditor(photos, setPhotos)

  const deleteAddedFiles = useEffectEvent(() => deletePhotoFiles(photoFiles, photos))
  useEffect(() => () => deleteAddedFiles(), [])

  const save = useUploadMutation((fields: VehicleFields, context) => {
    setSentFields([...sentFields, fields])
    return saveVehicleEdit({ seenVehicle, fields, sentFields }, { ...context, photos, updatePhotos: setPhotos })
  })

  const reload = useApiMutation(async () => {
    const vehicle = await VehicleService.getVehicle(seenVehicle.id)
    const edits = getChanges(form.getValues(), getFormValues(seenVehicle))
    form.reset(getFormValues(vehicle))
    form.reset({ ...getFormValues(vehicle), ...edits }, { keepDefaultValues: true })
    setPhotos((current) => mergePhotos(current, vehicle.photoUrls))
    setReloadedChanges(listFieldChanges(seenVehicle, vehicle))
    setSeenVehicle(vehicle)
    setSentFields([])
    save.reset()
  }, [])

  const isEdited = form.formState.isDirty || hasPhotoChanges(photos)
  return { seenVehicle, reloadedChanges, form, photoEditor, isEdited, save, reload }
}
