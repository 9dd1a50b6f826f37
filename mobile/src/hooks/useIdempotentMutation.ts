import { useRef, useState } from 'react'

import { isOutcomeUnknown } from '@/services/ApiError'
import type { Entity } from '@/services/generated'
import { generateClientKey } from '@/utils/clientKey'

import { type ApiMutation, useApiMutation } from './useApiMutation'

export interface IdempotentMutation<Result, Input> extends ApiMutation<Result, Input> {
  /** True from a lost response until a retry gets an answer. The form must lock its values meanwhile. */
  isUnconfirmed: boolean
}

/**
 * One write that must take effect at most once. Every attempt carries the same `clientKey`, and while an
 * attempt's outcome is unknown, a retry repeats that attempt's input.
 */
export const useIdempotentMutation = <Result, Input extends object>(
  sendRequest: (input: Input, clientKey: string) => Promise<Result>,
  topics: Entity[],
): IdempotentMutation<Result, Input> => {
  const [clientKey] = useState(generateClientKey)
  const unconfirmedInput = useRef<Input | null>(null)
  const [isUnconfirmed, setIsUnconfirmed] = useState(false)

  const setUnconfirmedInput = (input: Input | null): void => {
    unconfirmedInput.current = input
    setIsUnconfirmed(input !== null)
  }

  const mutation = useApiMutation(async (newInput: Input) => {
    const input = unconfirmedInput.current ?? newInput
    try {
      const result = await sendRequest(input, clientKey)
      setUnconfirmedInput(null)
      return result
    } catch (error) {
      setUnconfirmedInput(isOutcomeUnknown(error) ? input : null)
      throw error
    }
  }, topics)

  return { ...mutation, isUnconfirmed }
}
