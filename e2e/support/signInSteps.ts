import type { AppDriver } from './AppDriver'
import { receiveCode } from './mail'

/** Submits the sign-in form, which must be open. */
export const signInWithPassword = async (app: AppDriver, email: string, password: string): Promise<void> => {
  await app.getField('Email').fill(email)
  await app.getField('Password').fill(password)
  await app.pressButton('Sign in')
}

/** Signs out from a home screen. */
export const signOut = async (app: AppDriver): Promise<void> => {
  await app.pressButton('Profile')
  await app.pressButton('Sign out')
  await app.confirmDialog('Sign out')
}

/** Presses the button that requests a code, and enters the code that arrives for `email`. */
export const enterEmailedCode = async (app: AppDriver, email: string, buttonName: string): Promise<void> => {
  const code = await receiveCode(email, () => app.pressButton(buttonName))
  await app.getField('6-digit code').fill(code)
}
