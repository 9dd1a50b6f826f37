import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { spacing } from '@/theme/layout'

import Text from './Text'

export interface FieldMessageProps {
  errorText?: string
  helperText?: string
}

/** The line under an input: its error, or else its helper text. */
const FieldMessage = ({ errorText, helperText }: FieldMessageProps): ReactNode => {
  useAnnouncement(errorText)
  const text = errorText ?? helperText

  return text ? (
    <Text
      role={errorText ? 'alert' : undefined}
      variant="small"
      color={errorText ? 'error' : 'textMuted'}
      style={styles.text}
    >
      {text}
    </Text>
  ) : null
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 14, paddingTop: spacing.xs },
})

export default FieldMessage
