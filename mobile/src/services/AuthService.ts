import { getErrorCode } from './ApiError'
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

/** Repeats a `setPassword` that got no response. If that request took effect, `newPassword` is already current. */
export const retrySetPassword = async (body: api.PasswordUpdate): Promise<void> => {
  try {
    await setPassword(body)
  } catch (error) {
    if (getErrorCode(error) !== 'current_password_invalid') {
      throw error
    }
    await setPassword({ ...body, currentPassword: body.newPassword })
  }
}
