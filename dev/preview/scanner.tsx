import { type CSSProperties, type ReactNode, useEffect, useEffectEvent } from 'react'

import type { CameraPermission, CameraPreviewProps, Scanner } from '@/device/Device'

import sampleCodes from '../sample-codes.json'
import { SCAN_EVENT, STORAGE_KEYS } from './controls'

const NEW_TAG = 'new-tag'
const MAX_RECENT_COUNT = 8
/** A camera reports a code for as long as it is in view; the stand-in reports it twice. */
const REPEAT_DELAY_MS = 1600

const getRecentCodes = (): string[] => localStorage.getItem(STORAGE_KEYS.recentCodes)?.split(' ') ?? []

const createBlankTag = (): string => {
  const payload = `VT:${crypto.randomUUID()}`
  localStorage.setItem(STORAGE_KEYS.recentCodes, [payload, ...getRecentCodes()].slice(0, MAX_RECENT_COUNT).join(' '))
  return payload
}

const dispatchScan = (code: string): void => {
  window.dispatchEvent(new CustomEvent(SCAN_EVENT, { detail: code }))
}

const CameraPreview = ({ isTorchOn, onCodeScanned }: CameraPreviewProps): ReactNode => {
  const reportCode = useEffectEvent(onCodeScanned)

  useEffect(() => {
    let repeatTimer: number | undefined
    const handleScan = (event: Event): void => {
      if (event instanceof CustomEvent) {
        reportCode(String(event.detail))
        window.clearTimeout(repeatTimer)
        repeatTimer = window.setTimeout(() => reportCode(String(event.detail)), REPEAT_DELAY_MS)
      }
    }
    window.addEventListener(SCAN_EVENT, handleScan)
    return () => {
      window.removeEventListener(SCAN_EVENT, handleScan)
      window.clearTimeout(repeatTimer)
    }
  }, [])

  return (
    <div data-testid="camera" style={{ ...cameraStyle, filter: isTorchOn ? 'brightness(1.5)' : undefined }}>
      <select
        aria-label="Simulate a scan"
        value=""
        onChange={({ target: { value } }) => dispatchScan(value === NEW_TAG ? createBlankTag() : value)}
        style={selectStyle}
      >
        <option value="">Simulate a scan…</option>
        <option value={NEW_TAG}>New blank tag</option>
        <optgroup label="Tags you scanned">
          {getRecentCodes().map((payload, index) => (
            <option key={payload} value={payload}>
              {index === 0 ? 'Latest tag' : 'Earlier tag'} ({payload.slice(3, 11)})
            </option>
          ))}
        </optgroup>
        <optgroup label="Sample tags and arms">
          {sampleCodes.map(({ label, payload }) => (
            <option key={payload} value={payload}>
              {label}
            </option>
          ))}
          <option value="https://example.com">Another company’s QR code</option>
        </optgroup>
      </select>
    </div>
  )
}

const cameraStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  paddingBottom: 64,
  background: 'radial-gradient(circle at 50% 42%, #4A5563, #161C26 75%)',
}

const selectStyle: CSSProperties = { width: 150, padding: 10, borderRadius: 10 }

const getPermission = (): Promise<CameraPermission> => {
  const value = localStorage.getItem(STORAGE_KEYS.cameraPermission)
  return Promise.resolve(value === 'denied' || value === 'blocked' ? value : 'granted')
}

export const scanner: Scanner = { CameraPreview, getPermission, requestPermission: getPermission }
