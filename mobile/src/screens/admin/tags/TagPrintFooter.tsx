import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Footer from '@/components/Footer'
import { useShareAction } from '@/hooks/useShareAction'
import { t } from '@/lang/i18n'
import type { TagSummary } from '@/services/generated'
import { layout } from '@/theme/layout'
import { buildLabelSheet } from '@/utils/labelSheet'

const buildTagSheet = (tags: TagSummary[]): Promise<string> => {
  const name = t('common.appName')
  const labels = tags.map(({ payload, shortCode }) => ({ payload, shortCode, name }))
  return buildLabelSheet(t('tags.batch.documentTitle'), labels, 'small')
}

interface TagPrintFooterProps {
  tags: TagSummary[]
  fileName: string
}

const TagPrintFooter = ({ tags, fileName }: TagPrintFooterProps): ReactNode => {
  const shareAction = useShareAction(async (sharing) => sharing.sharePdf(await buildTagSheet(tags), fileName))
  const printAction = useShareAction(async (sharing) => sharing.printHtml(await buildTagSheet(tags)))

  return (
    <Footer>
      <View style={layout.row}>
        <Button variant="outlined" label={t('tags.batch.share')} {...shareAction} style={layout.shrink} />
        <Button label={t('tags.batch.print', { count: tags.length })} {...printAction} style={styles.print} />
      </View>
    </Footer>
  )
}

const styles = StyleSheet.create({
  print: { flexGrow: 1, flexShrink: 1 },
})

export default TagPrintFooter
