import type { AxiosError } from 'axios'

import { t } from '@/lang/i18n'

import type { ErrorCode } from './generated'
import { zErrorBody } from './generated/zod.gen'

export type ApiErrorCode = ErrorCode | 'no_connection'

/** A failed request. Unlike an AxiosError it holds no token, URL or body, so it is safe to log. */
export class ApiError extends Error {
  readonly code: ApiErrorCode
  readonly invalidFields: string[]

  constructor(code: ApiErrorCode, invalidFields: string[] = []) {
    super(`request failed with code=${code}`)
    this.name = 'ApiError'
    this.code = code
    this.invalidFields = invalidFields
  }
}

export const convertAxiosError = ({ response }: AxiosError): ApiError => {
  // A newer server may send a code that this build does not know.
  const body = zErrorBody.extend({ code: zErrorBody.shape.code.catch('internal_error') }).safeParse(response?.data)
  // A response without the API's error body came from a proxy or a captive portal.
  return body.success
    ? new ApiError(body.data.code, Object.keys(body.data.fieldErrors ?? {}))
    : new ApiError('no_connection')
}

export const getErrorCode = (error: unknown): ApiErrorCode =>
  error instanceof ApiError ? error.code : 'internal_error'

export const getErrorText = (error: unknown): string => t(`errors.${getErrorCode(error)}`)

export const isConnectionError = (error: unknown): boolean =>
  ['no_connection', 'service_unavailable'].includes(getErrorCode(error))

/** Whether a failed write may have been committed. Its retry must repeat the `clientKey` and the values. */
export const isOutcomeUnknown = (error: unknown): boolean =>
  error instanceof ApiError && (isConnectionError(error) || error.code === 'internal_error')
