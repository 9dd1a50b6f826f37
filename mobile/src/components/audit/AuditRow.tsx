import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AuditLogEntry } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'
import { formatAuditAmount } from '@/utils/auditEntries'
import { formatDateTime, formatRecentTime } from '@/utils/dates'
import { capitalizeText } from '@/utils/text'

import AuditIcon from './AuditIcon'
import AuditSentence from './AuditSentence'
import FieldChangeLine from './FieldChangeLine'

interface AuditRowProps {
  entry: AuditLogEntry
  /** Replaces the day and time, in a list that has day headings. */
  caption?: string
  onPress?: () => void
}

const AuditRow = ({ entry, caption, onPress }: AuditRowProps): ReactNode => {
  const { changes, effectiveFrom, reason, receiptNo } = entry.details
  const amountText = formatAuditAmount(entry, useCurrency())

  const content = (
    <View style={styles.row}>
      <AuditIcon entry={entry} />
      <View style={styles.body}>
        <AuditSentence entry={entry} />
        {amountText !== null && (
          <Text variant="secondary" weight="medium">
            {amountText}
          </Text>
        )}
        {effectiveFrom ? (
          <Text variant="secondary">
            {t('audit.effectiveFrom', { time: formatDateTime(effectiveFrom, entry.timeZone) })}
          </Text>
        ) : null}
        {changes.map((change) => (
          <FieldChangeLine key={change.field} action={entry.action} change={change} />
        ))}
        {reason ? (
          <Text variant="secondary" color="textMuted">
            {t('audit.reason', { reason })}
          </Text>
        ) : null}
        <View style={styles.footer}>
          <Text variant="small" color="textMuted" style={layout.shrink}>
            {caption ?? capitalizeText(formatRecentTime(entry.at, entry.timeZone))}
          </Text>
          {receiptNo !== null && (
            <Text variant="small" color="textMuted" style={layout.shrink}>
              {receiptNo}
            </Text>
          )}
        </View>
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textMuted" />
        </View>
      )}
    </View>
  )

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : <View accessible>{content}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
  body: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  chevron: { alignSelf: 'center', marginLeft: -spacing.sm, marginRight: -spacing.xs },
})

export default AuditRow
