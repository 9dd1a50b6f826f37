import * as api from './generated'

export const signInWithPassword = async (body: api.LoginRequest): Promise<api.SignInResult> =>
  (await api.signInWithPassword({ body })).data

/** Succeeds for an unknown `email` too, so that the response does not reveal which users exist. */
export const requestSignInCode = async (email: string): Promise<void> => {
  await api.requestSignInCode({ body: { email } })
}

export const signInWithCode = async (body: api.CodeVerification): Promise<api.SignInResult> =>
  (await api.signInWithCode({ body })).data

/** Also revokes the user's other sessions. */
export const setPassword = async (body: api.PasswordUpdate): Promise<void> => {
  await api.setPassword({ body })
}
