import * as Sentry from '@sentry/react-native'

import type { CrashReporter } from '@/device/Device'

export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 })
  }
  return {
    setUser: (user) => Sentry.setUser(user && { id: user.id, role: user.role }),
    reportError: (error) => Sentry.captureException(error),
  }
}
