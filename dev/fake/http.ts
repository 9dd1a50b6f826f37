import type { Context, MiddlewareHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import type * as z from 'zod'

import type { ErrorCode, Role, UserDetail } from '@/services/generated'

export type FakeUser = UserDetail & { accessVersion: number }

export interface FakeEnv {
  Variables: { user: FakeUser }
}

export class Refusal extends HTTPException {
  constructor(
    status: ContentfulStatusCode,
    readonly code: ErrorCode,
  ) {
    super(status, { message: `the fake API refused the request with code=${code}` })
  }
}

export const throwConflictIf = (hasConflict: boolean, code: ErrorCode): void => {
  if (hasConflict) {
    throw new Refusal(409, code)
  }
}

export const requireRole =
  (...roles: Role[]): MiddlewareHandler<FakeEnv> =>
  (context, next) => {
    if (!roles.includes(context.var.user.role)) {
      throw new Refusal(403, 'forbidden')
    }
    return next()
  }

export const parseBody = async <Body>(context: Context, schema: z.ZodType<Body>): Promise<Body> => {
  const result = schema.safeParse(await context.req.json().catch(() => undefined))
  if (!result.success) {
    throw new Refusal(422, 'validation_failed')
  }
  return result.data
}

export const getById = <Item extends { id: string }>(items: Item[], id: string | undefined): Item => {
  const item = items.find((candidate) => candidate.id === id)
  if (!item) {
    throw new Refusal(404, 'not_found')
  }
  return item
}

/** Returns one page. A query parameter filters the field of the same name, and `q` searches every field. */
export const buildPage = <Item extends object>(
  context: Context,
  items: Item[],
): { items: Item[]; nextCursor: null } => {
  const { q = '', ...filters } = context.req.query()
  const isMatch = (item: Item): boolean =>
    Object.entries(item).every(([name, value]) => !(name in filters) || filters[name] === String(value)) &&
    Object.values(item).some((value) => String(value).toLowerCase().includes(q.toLowerCase()))
  return { items: items.filter(isMatch), nextCursor: null }
}
