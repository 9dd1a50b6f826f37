import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { useColors } from '@/theme/ColorsContext'
import { layout } from '@/theme/layout'

import Header, { type HeaderProps } from './Header'

/** The header and the centred column. The body is a `ScrollContent`, `PagedList`, `QueryView` or `ScanView`. */
const Screen = ({ children, ...headerProps }: PropsWithChildren<HeaderProps>): ReactNode => (
  <View style={[layout.fill, { backgroundColor: useColors().background }]}>
    <Header {...headerProps} />
    <View style={[layout.fill, layout.column]}>{children}</View>
  </View>
)

export default Screen
