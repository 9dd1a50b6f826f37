import type { ReactNode } from 'react'

import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AuditAction, FieldChange } from '@/services/generated'
import { formatFieldChange } from '@/utils/fieldChanges'

interface FieldChangeLineProps {
  action: AuditAction
  change: FieldChange
}

/** `Role: Entry Boy → Filler Boy`. A created or deleted user has only one of the two values. */
const FieldChangeLine = ({ action, change }: FieldChangeLineProps): ReactNode => {
  const { label, oldText, newText } = formatFieldChange(change, useCurrency())
  const hasBothValues = action !== 'user.created' && action !== 'user.deleted'

  return (
    <Text
      variant="secondary"
      color="textMuted"
      aria-label={hasBothValues ? t('audit.changeDescription', { label, oldText, newText }) : undefined}
    >
      {label}: {hasBothValues && `${oldText} → `}
      <Text variant="secondary" weight="medium">
        {action === 'user.deleted' ? oldText : newText}
      </Text>
    </Text>
  )
}

export default FieldChangeLine
