import { randomUUID } from 'node:crypto'

import * as SecureStore from 'expo-secure-store'

import { tokenStorage } from '@/device/native/tokenStorage'

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  }
})

const token = randomUUID()

it('returns the stored token', async () => {
  await tokenStorage.setToken(token)

  expect(await tokenStorage.getToken()).toBe(token)
})

it('deletes the token when it is set to null', async () => {
  await tokenStorage.setToken(token)

  await tokenStorage.setToken(null)

  expect(await tokenStorage.getToken()).toBeNull()
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1)
})

it('excludes the token from a restore to another phone', async () => {
  await tokenStorage.setToken(token)

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})
