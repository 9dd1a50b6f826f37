import { useState } from 'react'

import { useCodeRequest, useCodeSignIn } from '@/hooks/useAuth'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import { getErrorCode, isOutcomeUnknown } from '@/services/ApiError'
import type { SignInResult } from '@/services/generated'
import { showToast } from '@/utils/toast'

import { CODE_LENGTH, type CodeRefusal, extractCodeDigits, getCodeRefusal, getResendDelaySeconds } from './signInCode'

interface CodeEntry {
  code: string
  errorText: string | undefined
  isVerifying: boolean
  isResending: boolean
  resendDelaySeconds: number
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void
  submitCode: () => void
  resendCode: () => void
}

/** The state of entering a code that was requested for `email` just before the caller mounted. */
export const useCodeEntry = (email: string, onVerified: (result: SignInResult) => void): CodeEntry => {
  const verification = useCodeSignIn()
  const codeRequest = useCodeRequest()
  const now = useCurrentTime(1000)
  const [code, setCode] = useState('')
  const [requestedAt, setRequestedAt] = useState(now)
  const [wrongAttemptCount, setWrongAttemptCount] = useState(0)
  const [problem, setProblem] = useState<CodeRefusal | 'incomplete' | 'interrupted'>()

  const handleError = (error: Error, isRetry: boolean): void => {
    // After any other failure the digits stay, so that the user can retry them.
    if (getErrorCode(error) === 'invalid_credentials') {
      setCode('')
      setWrongAttemptCount(wrongAttemptCount + 1)
      // A code is single-use, and a request that got no response may have consumed it.
      setProblem(isRetry ? 'interrupted' : getCodeRefusal(Date.now() - requestedAt, wrongAttemptCount + 1))
    }
  }

  const verifyCode = (digits: string): void => {
    const isRetry = digits === code && isOutcomeUnknown(verification.error)
    setProblem(undefined)
    verification.submit(
      { email, code: digits },
      { onSuccess: (result) => onVerified(result), onError: (error) => handleError(error, isRetry) },
    )
  }

  const changeCode = (text: string): void => {
    const digits = extractCodeDigits(text, code)
    setCode(digits)
    if (digits.length === CODE_LENGTH && digits !== code) {
      verifyCode(digits)
    }
  }

  const resendCode = (): void => {
    setProblem(undefined)
    verification.reset()
    codeRequest.submit(email, {
      onSuccess: () => {
        setCode('')
        setRequestedAt(Date.now())
        setWrongAttemptCount(0)
        showToast(t('auth.code.resent'))
      },
    })
  }

  return {
    code,
    errorText: problem ? t(`auth.code.problems.${problem}`) : (verification.errorText ?? codeRequest.errorText),
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelaySeconds: getResendDelaySeconds(now - requestedAt),
    changeCode,
    submitCode: () => (code.length === CODE_LENGTH ? verifyCode(code) : setProblem('incomplete')),
    resendCode,
  }
}
