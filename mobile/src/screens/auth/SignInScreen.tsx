import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const SignInScreen = (): ReactNode => <Screen title="SignIn" />

export default SignInScreen
