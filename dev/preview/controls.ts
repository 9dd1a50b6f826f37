/** The localStorage keys and window events through which a developer or a test controls the stand-ins. */

export const STORAGE_KEYS = {
  apiUrl: 'preview.apiUrl',
  token: 'preview.token',
  /** `denied` or `blocked`; anything else is `granted`. */
  cameraPermission: 'preview.cameraPermission',
  recentCodes: 'preview.recentCodes',
}

/** A CustomEvent with this name and the code as its `detail` acts as a scan. */
export const SCAN_EVENT = 'preview:scan'
