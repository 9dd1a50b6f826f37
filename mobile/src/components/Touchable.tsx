import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it has a role and dims while pressed. */
const Touchable = ({ style, ...props }: TouchableProps): ReactNode => (
  <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
)

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})

export default Touchable
