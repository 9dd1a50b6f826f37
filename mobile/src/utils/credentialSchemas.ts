import * as z from 'zod'

import { t } from '@/lang/i18n'

import { buildTextSchema } from './fieldSchemas'

/** Looser than `z.email()`, which refuses some addresses that the server accepts, such as non-ASCII ones. */
export const emailSchema = buildTextSchema(z.string().max(254), t('auth.email.required'))
  .toLowerCase()
  .pipe(z.string().regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, t('auth.email.invalid')))

/** A password with the length limits of `apiField`. It is never trimmed. */
export const buildPasswordSchema = (apiField: z.ZodString, tooShortMessage: string): z.ZodString =>
  z
    .string()
    .min(apiField.minLength ?? 1, tooShortMessage)
    .max(apiField.maxLength ?? Infinity, t('common.validation.tooLong', { count: apiField.maxLength ?? Infinity }))
