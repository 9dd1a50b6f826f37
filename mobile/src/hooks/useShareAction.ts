import type { Sharing } from '@/device/Device'
import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import { ApiError, getErrorText } from '@/services/ApiError'
import { client } from '@/services/generated/client.gen'
import { getAuthHeaders } from '@/services/SessionService'
import { showToast } from '@/utils/toast'

import { useApiMutation } from './useApiMutation'

/** Spread into a `Button`. */
export interface ShareAction {
  onPress: () => void
  isBusy: boolean
}

const showShareError = (error: Error): void =>
  showToast(error instanceof ApiError ? getErrorText(error) : t('common.shareError'), 'error')

/** Runs a share or print action once per tap, and reports its failure. */
export const useShareAction = (shareContent: (sharing: Sharing) => Promise<void>): ShareAction => {
  const { sharing } = useDevice()
  const { submit, isPending } = useApiMutation(shareContent, [])
  return { onPress: () => submit(sharing, { onError: showShareError }), isBusy: isPending }
}

/** The `url`, `path` and `query` of a generated `…Data` type. */
interface ApiRoute {
  url: string
  path?: Record<string, unknown>
  query: Record<string, unknown>
}

/** Streams the response of `route` to a file and shares it, so a large export never has to fit in memory. */
export const shareApiFile = (sharing: Sharing, route: ApiRoute, fileName: string): Promise<void> =>
  sharing.shareDownload({ url: client.buildUrl(route), headers: getAuthHeaders(), fileName })
