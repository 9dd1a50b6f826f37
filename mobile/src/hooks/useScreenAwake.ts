import { useFocusEffect } from '@react-navigation/native'

import { useDevice } from '@/device/DeviceContext'

/** Keeps the display on while the calling screen is focused. */
export const useScreenAwake = (): void => useFocusEffect(useDevice().keepScreenAwake)
