import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Text from '@/components/Text'
import type { AuditLogEntry, Entity } from '@/services/generated'
import { formatAuditSentence } from '@/utils/auditEntries'
import { preventHyphenBreaks } from '@/utils/lineBreaks'

/** The entities whose subject is a registration number. */
const REG_NUMBER_ENTITIES: Entity[] = ['vehicle', 'gate_entry', 'fill']
// The server stores no NUL character, so no name in the sentence contains one.
const SUBJECT_DELIMITER = '\0'

interface AuditSentenceProps {
  entry: AuditLogEntry
}

/** The entry's sentence, with its subject emphasised. */
const AuditSentence = ({ entry }: AuditSentenceProps): ReactNode => {
  const [prefix, suffix] = formatAuditSentence({ ...entry, subject: SUBJECT_DELIMITER }).split(SUBJECT_DELIMITER)

  return (
    <Text style={styles.text}>
      {prefix}
      {suffix !== undefined && (
        <Text weight="semibold" style={styles.text}>
          {REG_NUMBER_ENTITIES.includes(entry.entity) ? preventHyphenBreaks(entry.subject) : entry.subject}
        </Text>
      )}
      {suffix}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { fontSize: 15, lineHeight: 20 },
})

export default AuditSentence
