import Constants from 'expo-constants'
import * as z from 'zod'

/** The values that app.config.ts fixes at build time. */
export const env = z.object({ apiUrl: z.string(), sentryDsn: z.string().optional() }).parse(Constants.expoConfig?.extra)
