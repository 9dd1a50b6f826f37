import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'
import { TextInput } from 'react-native'

import App from '@/App'

import { previewDevice } from './preview/previewDevice'

// BottomSheetTextInput calls `currentlyFocusedInput`, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() })

const Preview = (): ReactNode => <App device={previewDevice} />

registerRootComponent(Preview)
