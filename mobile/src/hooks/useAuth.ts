import { t, type TranslationKey } from '@/lang/i18n'
import { getErrorCode, getErrorText } from '@/services/ApiError'
import * as AuthService from '@/services/AuthService'
import type { CodeVerification, LoginRequest, PasswordUpdate, SignInResult } from '@/services/generated'

import { type ApiMutation, useApiMutation } from './useApiMutation'

interface AuthMutation<Result, Input> extends ApiMutation<Result, Input> {
  /** The last failure. The caller shows it, because a toast would disappear before it is acted on. */
  errorText: string | undefined
}

/** Each sign-in route has its own rate limit, which `rateLimitKey` explains. */
const useAuthMutation = <Result, Input>(
  sendRequest: (input: Input) => Promise<Result>,
  rateLimitKey: TranslationKey,
): AuthMutation<Result, Input> => {
  const mutation = useApiMutation(sendRequest, [])
  const { submit, error } = mutation
  const errorText = getErrorCode(error) === 'rate_limited' ? t(rateLimitKey) : getErrorText(error)

  return {
    ...mutation,
    submit: (input, callbacks) => submit(input, { onError: undefined, ...callbacks }),
    errorText: error ? errorText : undefined,
  }
}

export const usePasswordSignIn = (): AuthMutation<SignInResult, LoginRequest> =>
  useAuthMutation(AuthService.signInWithPassword, 'auth.passwordRateLimited')

export const useCodeRequest = (): AuthMutation<void, string> =>
  useAuthMutation(AuthService.requestSignInCode, 'auth.codeRequest.rateLimited')

export const useCodeSignIn = (): AuthMutation<SignInResult, CodeVerification> =>
  useAuthMutation(AuthService.signInWithCode, 'auth.code.rateLimited')

export const usePasswordUpdate = (): ApiMutation<void, { body: PasswordUpdate; isRetry: boolean }> =>
  useApiMutation(
    ({ body, isRetry }) => (isRetry ? AuthService.retrySetPassword(body) : AuthService.setPassword(body)),
    ['user'],
  )
