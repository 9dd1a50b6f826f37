import * as SecureStore from 'expo-secure-store'

import type { TokenStorage } from '@/device/Device'

const TOKEN_KEY = 'fillgate.token'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS)
      : SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
}
