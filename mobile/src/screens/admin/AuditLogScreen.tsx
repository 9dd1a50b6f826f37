import { type ReactNode, useState } from 'react'

import LinkedAuditRow from '@/components/audit/LinkedAuditRow'
import UserFilterChip from '@/components/audit/UserFilterChip'
import Button from '@/components/Button'
import ChipRow from '@/components/ChipRow'
import DateRangeChip from '@/components/DateRangeChip'
import FilterChip from '@/components/FilterChip'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import { useAuditLog } from '@/hooks/useAuditLog'
import { t } from '@/lang/i18n'
import type { Entity, UserSummary } from '@/services/generated'
import { zEntity } from '@/services/generated/zod.gen'
import { formatAuditCaption } from '@/utils/auditEntries'
import { type DateRange, formatDayHeading } from '@/utils/dates'
import { convertToInstantRange } from '@/utils/reportPeriods'

const KIND_OPTIONS = zEntity.options.map((value) => ({ value, label: t(`audit.kinds.${value}`) }))

/** Entries of every location, and of none, share one timeline, so days and times are all in the phone's zone. */
const AuditLogScreen = (): ReactNode => {
  const [user, setUser] = useState<UserSummary>()
  const [entity, setEntity] = useState<Entity>()
  const [range, setRange] = useState<DateRange>()
  const query = useAuditLog({ userId: user?.id, entity, ...(range && convertToInstantRange(range)) })

  const clearFilters = (): void => {
    setUser(undefined)
    setEntity(undefined)
    setRange(undefined)
  }

  return (
    <Screen title={t('common.destinations.auditLog')} subtitle={t('audit.subtitle')}>
      <PagedList
        query={query}
        errorTitle={t('audit.loadError')}
        toolbar={
          <ChipRow>
            <UserFilterChip selectedUser={user} onSelect={setUser} />
            <FilterChip label={t('audit.kind')} options={KIND_OPTIONS} value={entity} onChange={setEntity} />
            <DateRangeChip range={range} onChange={setRange} onClear={() => setRange(undefined)} />
          </ChipRow>
        }
        emptyState={
          user || entity || range ? (
            <StateView
              icon="magnify"
              tone="neutral"
              title={t('common.noMatchTitle')}
              message={t('audit.noMatchMessage')}
            >
              <Button variant="outlined" label={t('audit.clearFilters')} onPress={clearFilters} />
            </StateView>
          ) : (
            <StateView icon="shield-check-outline" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
          )
        }
        getSectionTitle={({ at }) => formatDayHeading(at)}
        renderRow={(entry) => <LinkedAuditRow entry={entry} caption={formatAuditCaption(entry)} />}
      />
    </Screen>
  )
}

export default AuditLogScreen
