import * as api from '@/services/generated'
import { type Client, createClient } from '@/services/generated/client'

import { receiveCode } from './mail'
import logins from '../../dev/logins.json'

/** A signed-in user. Pass `client` to a generated API function to act as them. */
export interface ApiSession extends api.SignInResult {
  client: Client
}

const buildSession = (apiUrl: string, result: api.SignInResult): ApiSession => ({
  ...result,
  client: createClient({ baseURL: apiUrl, auth: result.token, throwOnError: true }),
})

export const createPasswordSession = async (
  apiUrl: string,
  email: string,
  password = logins.password,
): Promise<ApiSession> => {
  const { data } = await api.signInWithPassword({ baseURL: apiUrl, body: { email, password } })
  return buildSession(apiUrl, data)
}

export const createCodeSession = async (apiUrl: string, email: string): Promise<ApiSession> => {
  const code = await receiveCode(email, () => api.requestSignInCode({ baseURL: apiUrl, body: { email } }))
  const { data } = await api.signInWithCode({ baseURL: apiUrl, body: { email, code } })
  return buildSession(apiUrl, data)
}
