import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ProfileScreen = (): ReactNode => <Screen title="Profile" />

export default ProfileScreen
