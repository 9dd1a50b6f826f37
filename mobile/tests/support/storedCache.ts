import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'

export const readStoredCache = async () => (await AsyncStorage.getItem('fillgate.queries')) ?? ''

export const waitUntilCached = (text: string) => waitFor(async () => expect(await readStoredCache()).toContain(text))
