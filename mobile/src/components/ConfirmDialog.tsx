import { type ReactNode, useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { t } from '@/lang/i18n'
import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmationStore'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import Button from './Button'
import Text from './Text'

/** Shows the question that was passed to `requestConfirmation`. */
const ConfirmDialog = (): ReactNode => {
  const colors = useColors()
  const request = useConfirmationStore((state) => state.request)

  useEffect(() => {
    if (request) {
      Keyboard.dismiss()
    }
  }, [request])

  return (
    request && (
      <Portal>
        <Modal
          visible
          overlayAccessibilityLabel={t('common.dismiss')}
          onDismiss={() => resolveConfirmation(false)}
          style={styles.modal}
          contentContainerStyle={[
            layout.column,
            styles.dialog,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <ScrollView alwaysBounceVertical={false}>
            <View role="alertdialog" aria-label={request.title} style={styles.content}>
              <Text role="heading" variant="title">
                {request.title}
              </Text>
              <Text color="textMuted" style={styles.message}>
                {request.message}
              </Text>
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveConfirmation(true)}
              />
              <Button
                variant="outlined"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => resolveConfirmation(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      </Portal>
    )
  )
}

const styles = StyleSheet.create({
  modal: { padding: spacing.xl },
  dialog: { maxHeight: '100%', borderWidth: 1, borderRadius: radius.sheet },
  content: { gap: spacing.sm, padding: 20 },
  message: { marginBottom: spacing.md },
})

export default ConfirmDialog
