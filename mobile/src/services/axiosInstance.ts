import axios, { type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError, isCancel } from 'axios'
import axiosRetry, { exponentialDelay, isSafeRequestError } from 'axios-retry'

import { setOffline } from '@/stores/connectionStore'
import { endSession, useSessionStore } from '@/stores/sessionStore'

import { convertAxiosError, isConnectionError } from './ApiError'
import { client } from './generated/client.gen'
import { getAuthHeaders, recheckSession } from './SessionService'

/** Covers a request together with its retries. */
const REQUEST_TIMEOUT_MS = 10_000
const ACCESS_VERSION_HEADER = 'fillgate-access-version'

/** A late response to an earlier session's request must not affect the current session. */
const isCurrentSession = (config: InternalAxiosRequestConfig | undefined): boolean =>
  config?.headers.Authorization === getAuthHeaders().Authorization

const handleResponse = (response: AxiosResponse): AxiosResponse => {
  setOffline(false)
  const knownVersion = useSessionStore.getState().user?.accessVersion ?? 0
  const hasNewRights = Number(response.headers[ACCESS_VERSION_HEADER]) > knownVersion
  if (hasNewRights && isCurrentSession(response.config) && !response.config.url?.endsWith('/me')) {
    // After a failure the versions still differ, so the next response starts another attempt.
    recheckSession()
  }
  return response
}

const handleError = (error: unknown): never => {
  // A retried request passes through this interceptor once per attempt.
  if (!isAxiosError(error)) {
    throw error
  }
  const apiError = convertAxiosError(error)
  if (!isCancel(error)) {
    setOffline(isConnectionError(apiError))
  }
  if (isCurrentSession(error.config)) {
    if (apiError.code === 'unauthenticated' || apiError.code === 'account_disabled') {
      endSession(apiError.code)
    } else if (apiError.code === 'forbidden') {
      recheckSession()
    }
  }
  throw apiError
}

const axiosInstance = axios.create({ timeout: REQUEST_TIMEOUT_MS })
axiosRetry(axiosInstance, { retries: 2, retryCondition: isSafeRequestError, retryDelay: exponentialDelay })
axiosInstance.interceptors.response.use(handleResponse, handleError)

/** Routes every generated API function through `axiosInstance` to `apiUrl`. */
export const configureApiClient = (apiUrl: string): void => {
  client.setConfig({ axios: axiosInstance, baseURL: apiUrl, auth: () => useSessionStore.getState().token ?? undefined })
}
