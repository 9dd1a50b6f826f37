import * as api from './generated'

export const signInWithPassword = async (body: api.LoginRequest): Promise<api.SignInResult> =>
  (await api.signInWithPassword({ body })).data
