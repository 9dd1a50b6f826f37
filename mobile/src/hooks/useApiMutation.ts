import { type MutateOptions, useMutation, useQueryClient } from '@tanstack/react-query'
import { useRef } from 'react'

import { getErrorText } from '@/services/ApiError'
import type { Entity } from '@/services/generated'
import { invalidateTopics } from '@/services/queryClient'
import { showToast } from '@/utils/toast'

export interface ApiMutation<Result, Input = void> {
  /** Ignored while a request is in flight. Without `onError`, a failure is shown as a toast. */
  submit: (input: Input, callbacks?: MutateOptions<Result, Error, Input>) => void
  isPending: boolean
  error: Error | null
  reset: () => void
}

const showErrorToast = (error: Error): void => showToast(getErrorText(error), 'error')

/** A write that changes `topics`. Dependent queries refetch afterwards without delaying the result. */
export const useApiMutation = <Result, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
  topics: Entity[],
): ApiMutation<Result, Input> => {
  const queryClient = useQueryClient()
  // `isPending` changes only at the next render, which is too late for the second tap of a double tap.
  const isInFlight = useRef(false)
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    // Also after a failure: a refusal or a lost response usually means that the cached data is stale.
    onSettled: () => {
      isInFlight.current = false
      void invalidateTopics(queryClient, topics)
    },
  })

  const submit: ApiMutation<Result, Input>['submit'] = (input, callbacks) => {
    if (!isInFlight.current) {
      isInFlight.current = true
      mutate(input, { onError: showErrorToast, ...callbacks })
    }
  }

  return { submit, isPending, error, reset }
}
