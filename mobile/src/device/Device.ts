import type { ComponentType, RefObject } from 'react'
import type { View } from 'react-native'

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked'

export interface CameraPreviewProps {
  isTorchOn: boolean
  /** Fires repeatedly while a code is in view. */
  onCodeScanned: (text: string) => void
}

export interface Scanner {
  CameraPreview: ComponentType<CameraPreviewProps>
  getPermission: () => Promise<CameraPermission>
  requestPermission: () => Promise<CameraPermission>
}

export interface TokenStorage {
  getToken: () => Promise<string | null>
  setToken: (token: string | null) => Promise<void>
}

export type PhotoSource = 'camera' | 'library'

export type PhotoPickResult = { status: 'picked'; fileName: string } | { status: 'cancelled' } | { status: 'denied' }

/** Photos are addressed by file name, because iOS moves the documents directory on an app update. */
export interface Photos {
  /** Shrinks the picked photo and stores it where it survives a restart. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>
  /** Stores and returns the photo that was picked while Android had terminated the app. */
  recoverPendingPhoto: () => Promise<string | null>
  getPhotoUri: (fileName: string) => string
  buildUploadBody: (fileName: string) => Promise<FormData>
  deletePhoto: (fileName: string) => void
}

export interface FileDownload {
  url: string
  headers: Record<string, string>
  fileName: string
}

export interface Sharing {
  shareText: (text: string) => Promise<void>
  shareViewImage: (view: RefObject<View | null>, fileName: string) => Promise<void>
  sharePdf: (html: string, fileName: string) => Promise<void>
  shareDownload: (download: FileDownload) => Promise<void>
  printHtml: (html: string) => Promise<void>
  deleteSharedFiles: () => void
}

export interface DatePickerProps {
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

export type HapticPulse = 'success' | 'warning' | 'error' | 'light' | 'heavy'

export interface CrashReporter {
  setUser: (user: { id: string; role: string } | null) => void
  reportError: (error: unknown) => void
}

/** The app's one interface to the phone. The entry point supplies the implementation. */
export interface Device {
  apiUrl: string
  scanner: Scanner
  tokenStorage: TokenStorage
  photos: Photos
  sharing: Sharing
  crashReporter: CrashReporter
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>
  playHaptics: (...pulses: HapticPulse[]) => Promise<void>
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void
  openSettings: () => Promise<void>
  dialPhone: (phoneNumber: string) => Promise<void>
}
