import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'

import { useIdempotentMutation } from '@/hooks/useIdempotentMutation'
import { ApiError } from '@/services/ApiError'

const renderMutation = () => {
  const sendRequest = jest.fn(async (_input: { quantityKg: string }, _clientKey: string) => 'receipt')
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })
  const { result } = renderHook(() => useIdempotentMutation(sendRequest, ['fill']), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  })
  const submitQuantity = (quantityKg: string, tapCount = 1) =>
    act(
      () =>
        new Promise((onSettled) => {
          for (let index = 0; index < tapCount; index++) {
            result.current.submit({ quantityKg }, { onSettled })
          }
        }),
    )
  return { result, sendRequest, submitQuantity }
}

it('sends one request for a double tap', async () => {
  const { sendRequest, submitQuantity } = renderMutation()

  await submitQuantity('4', 2)

  expect(sendRequest).toHaveBeenCalledTimes(1)
})

it.each(['no_connection', 'service_unavailable', 'internal_error'] as const)(
  'repeats the key and the values after %s',
  async (code) => {
    const { sendRequest, submitQuantity } = renderMutation()
    sendRequest.mockRejectedValueOnce(new ApiError(code))
    await submitQuantity('4')

    await submitQuantity('5')

    expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0])
  },
)

it('is unconfirmed from a lost response until a retry is answered', async () => {
  const { result, sendRequest, submitQuantity } = renderMutation()
  sendRequest.mockRejectedValueOnce(new ApiError('no_connection'))

  await submitQuantity('4')
  expect(result.current.isUnconfirmed).toBe(true)

  await submitQuantity('4')
  expect(result.current.isUnconfirmed).toBe(false)
})

it('sends the corrected values after a refusal', async () => {
  const { sendRequest, submitQuantity } = renderMutation()
  sendRequest.mockRejectedValueOnce(new ApiError('insufficient_balance'))
  await submitQuantity('10.5')

  await submitQuantity('4')

  expect(sendRequest).toHaveBeenLastCalledWith({ quantityKg: '4' }, expect.any(String))
})

it('gives each form its own key', async () => {
  const first = renderMutation()
  const second = renderMutation()

  await first.submitQuantity('4')
  await second.submitQuantity('4')

  expect(first.sendRequest.mock.lastCall?.[1]).not.toBe(second.sendRequest.mock.lastCall?.[1])
})
