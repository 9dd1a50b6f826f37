import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import type { HapticPulse } from '@/device/Device'

// A pulse resolves when it starts, and the next one would cut it short.
const PULSE_INTERVAL_MS = 350

const PULSE_PLAYERS: Record<HapticPulse, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
}

export const playHaptics = async (...pulses: HapticPulse[]): Promise<void> => {
  for (const pulse of pulses) {
    await PULSE_PLAYERS[pulse]()
    await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS))
  }
}
