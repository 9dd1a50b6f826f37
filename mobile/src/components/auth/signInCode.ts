export const CODE_LENGTH = 6

const CODE_PATTERN = /\b\d{6}\b/
const CODE_LIFETIME_MS = 10 * 60_000
const MAX_WRONG_ATTEMPTS = 5
const RESEND_DELAY_SECONDS = 30

export type CodeRefusal = 'incorrect' | 'expired' | 'exhausted'

/**
 * Returns the code in the input's `text`. A pasted code, which may be a whole line of the email, is inserted
 * after `previousDigits` and replaces them.
 */
export const extractCodeDigits = (text: string, previousDigits: string): string => {
  const insertedText = text.slice(previousDigits.length)
  const completeCode = CODE_PATTERN.exec(insertedText) ?? CODE_PATTERN.exec(text)
  return completeCode?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH)
}

/** Infers why a code was refused. The server gives one answer for every cause, so that it reveals no user. */
export const getCodeRefusal = (codeAgeMs: number, wrongAttemptCount: number): CodeRefusal => {
  if (wrongAttemptCount >= MAX_WRONG_ATTEMPTS) {
    return 'exhausted'
  }
  return codeAgeMs >= CODE_LIFETIME_MS ? 'expired' : 'incorrect'
}

export const getResendDelaySeconds = (codeAgeMs: number): number =>
  Math.max(0, RESEND_DELAY_SECONDS - Math.trunc(codeAgeMs / 1000))
