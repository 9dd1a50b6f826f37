import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import ListCell from '@/components/ListCell'
import ProgressBar from '@/components/ProgressBar'
import StateView from '@/components/StateView'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { TagBatchDetail } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatInstant } from '@/utils/dates'

import TagPrintFooter from './TagPrintFooter'
import TagRow from './TagRow'

interface TagBatchViewProps {
  batch: TagBatchDetail
}

const TagBatchView = ({ batch }: TagBatchViewProps): ReactNode => {
  const { tagCount, usedCount } = batch
  const [showsUsedTags, setShowsUsedTags] = useState(false)
  const listedTags = batch.tags.filter(({ vehicleId }) => showsUsedTags || vehicleId === null)
  const printableTags = listedTags.filter(({ revokedAt }) => revokedAt === null)

  const header = (
    <View style={styles.header}>
      <Card>
        <Text variant="title">{t('tags.usage', { usedCount, tagCount })}</Text>
        <ProgressBar fraction={usedCount / tagCount} />
        <Text variant="secondary" color="textMuted">
          {t('tags.batch.generatedBy', { name: batch.createdByName })}
        </Text>
      </Card>
      {usedCount > 0 && (
        <ChipRow>
          <Chip
            role="radio"
            label={t('tags.batch.unusedFilter', { count: tagCount - usedCount })}
            isSelected={!showsUsedTags}
            onPress={() => setShowsUsedTags(false)}
          />
          <Chip
            role="radio"
            label={t('tags.batch.allFilter', { count: tagCount })}
            isSelected={showsUsedTags}
            onPress={() => setShowsUsedTags(true)}
          />
        </ChipRow>
      )}
      {showsUsedTags && <Banner tone="warning" text={t('tags.batch.duplicateWarning')} />}
    </View>
  )

  return (
    <>
      <FlashList
        data={listedTags}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateView
            icon="check-all"
            tone="success"
            title={t('tags.batch.allUsedTitle')}
            message={t('tags.batch.allUsedMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <ListCell
            sectionTitle={undefined}
            isSectionStart={index === 0}
            isSectionEnd={index === listedTags.length - 1}
          >
            <TagRow tag={item} />
          </ListCell>
        )}
      />
      {printableTags.length > 0 && (
        <TagPrintFooter
          tags={printableTags}
          fileName={`fillgate-tags-${formatInstant(batch.createdAt, 'yyyy-MM-dd-HHmm')}.pdf`}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
})

export default TagBatchView
