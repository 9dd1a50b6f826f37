import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

import { useDevice } from '@/device/DeviceContext'
import type { VehicleDetail } from '@/services/generated'
import type { UploadContext, UploadProgress } from '@/services/photoSync'

import type { ApiMutation } from './useApiMutation'
import { useVehicleMutation } from './useVehicles'

export interface UploadMutation<Input> extends ApiMutation<VehicleDetail, Input> {
  /** Null until the current attempt reaches its first photo. */
  progress: UploadProgress | null
}

/** A vehicle write that includes photo uploads. It keeps the screen awake, and is aborted when the screen closes. */
export const useUploadMutation = <Input>(
  saveVehicle: (input: Input, context: UploadContext) => Promise<VehicleDetail>,
): UploadMutation<Input> => {
  const { photos: photoFiles, keepScreenAwake } = useDevice()
  const [progress, setProgress] = useState<UploadProgress | null>(null)
  const abortController = useRef<AbortController>(null)

  const mutation = useVehicleMutation((input: Input) => {
    Keyboard.dismiss()
    setProgress(null)
    abortController.current = new AbortController()
    return saveVehicle(input, { photoFiles, signal: abortController.current.signal, onProgress: setProgress })
  })

  useEffect(() => () => abortController.current?.abort(), [])
  useEffect(() => (mutation.isPending ? keepScreenAwake() : undefined), [mutation.isPending, keepScreenAwake])

  return { ...mutation, progress: mutation.isPending ? progress : null }
}
