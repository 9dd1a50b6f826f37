import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import App from '@/App'
import { nativeDevice } from '@/device/native/nativeDevice'

registerRootComponent(() => createElement(App, { device: nativeDevice }))
