import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { layout, spacing } from '@/theme/layout'
import { joinDetails } from '@/utils/text'

const PALETTES = {
  success: { background: 'allow', content: 'onDecision' },
  error: { background: 'reject', content: 'onDecision' },
  warning: { background: 'warningContainer', content: 'warning' },
  info: { background: 'info', content: 'surface' },
  neutral: { background: 'headerControl', content: 'onHeader' },
} satisfies Record<string, Record<'background' | 'content', ColorName>>

export interface ResultHeading {
  tone: keyof typeof PALETTES
  icon: IconName
  title: string
  instruction: string
}

interface ResultCardProps extends PropsWithChildren {
  heading: ResultHeading
}

/** A card under a coloured heading that states a result and what to do. Screen readers speak the heading. */
const ResultCard = ({ heading: { tone, icon, title, instruction }, children }: ResultCardProps): ReactNode => {
  const colors = useColors()
  const { background, content } = PALETTES[tone]
  useAnnouncement(joinDetails(title, instruction))

  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.heading, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={content} size={40} />
        <View style={layout.fill}>
          <Text role="heading" variant="title" color={content}>
            {title}
          </Text>
          <Text variant="secondary" weight="medium" color={content}>
            {instruction}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: { padding: spacing.lg },
})

export default ResultCard
