import * as z from 'zod'

import { t } from '@/lang/i18n'
import type { UserCreate, UserUpdate } from '@/services/generated'
import { zRole, zUserCreate } from '@/services/generated/zod.gen'
import { getChanges } from '@/utils/changes'
import { emailSchema } from '@/utils/credentialSchemas'
import { buildTextSchema } from '@/utils/fieldSchemas'

export type UserValues = Required<UserCreate>

export const userFormSchema = z
  .object({
    // Normalised as the server stores it, because `retryCreateUser` and `getUserChanges` compare names.
    name: buildTextSchema(zUserCreate.shape.name, t('users.form.nameRequired')).overwrite((name) =>
      name.normalize().replace(/\s+/g, ' '),
    ),
    email: emailSchema,
    role: z.enum(zRole.options, t('users.form.roleRequired')),
    locationIds: z.array(z.string()),
  })
  .refine(({ role, locationIds }) => role === 'admin' || locationIds.length > 0, {
    path: ['locationIds'],
    error: t('users.form.locationRequired'),
  })

const sortLocationIds = (values: UserValues): UserValues => ({ ...values, locationIds: [...values.locationIds].sort() })

/** Returns only the edited fields, so that saving keeps another Admin's concurrent change to the others. */
export const getUserChanges = (initialValues: UserValues, editedValues: UserValues): UserUpdate =>
  getChanges(sortLocationIds(editedValues), sortLocationIds(initialValues))
