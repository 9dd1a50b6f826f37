import * as Sentry from '@sentry/react-native'

import type { CrashReporter } from '@/device/Device'

/** The messages of these errors name an error code or an identifier. Any other message may quote user input. */
const ERROR_TYPES_WITH_SAFE_MESSAGE = ['ApiError', 'TypeError', 'ReferenceError']

const scrubException = ({ type = 'Error', value, stacktrace, mechanism }: Sentry.Exception): Sentry.Exception => ({
  type,
  value: ERROR_TYPES_WITH_SAFE_MESSAGE.includes(type) ? value : '[Filtered]',
  stacktrace,
  mechanism,
})

/** Copies an allow-list of fields, so a field that a later SDK release adds is not sent. */
const scrubEvent = ({ user, contexts, exception, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: event.type,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  dist: event.dist,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  // While signed out, the native SDK supplies an installation id without a role.
  user: typeof user?.role === 'string' ? { id: user.id, role: user.role } : undefined,
  contexts: {
    os: { name: contexts?.os?.name, version: contexts?.os?.version },
    device: { model: contexts?.device?.model },
  },
  exception: { values: exception?.values?.map(scrubException) },
})

/** Reports nothing without a `dsn`. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // A native crash bypasses `beforeSend`, and native breadcrumbs hold request URLs with their search text.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    })
  }
  return {
    setUser: (user) => Sentry.setUser(user && { id: user.id, role: user.role }),
    reportError: (error) => Sentry.captureException(error),
  }
}
