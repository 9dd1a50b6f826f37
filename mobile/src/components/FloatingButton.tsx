import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/theme/ColorsContext'
import { radius, size, spacing } from '@/theme/layout'

import Button, { type ButtonProps } from './Button'

/** The padding that lets the end of a list scroll above the button. */
export const FLOATING_BUTTON_CLEARANCE = size.control + 2 * spacing.lg

const FloatingButton = (props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactNode => {
  const colors = useColors()
  const bottom = useBottomInset() + spacing.lg

  return <Button {...props} style={[styles.button, { bottom, boxShadow: `0 4px 12px ${colors.shadow}` }]} />
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, paddingHorizontal: 20, borderRadius: radius.card },
})

export default FloatingButton
