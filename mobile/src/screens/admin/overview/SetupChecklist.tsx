import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import Card from '@/components/Card'
import StackedBar from '@/components/charts/StackedBar'
import type { IconName } from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import type { SetupReport } from '@/services/generated'

interface SetupStep {
  name: 'location' | 'price' | 'arm' | 'users' | 'tags'
  icon: IconName
  isDone: boolean
  /** Null while the step's screen needs a location and none exists. */
  openScreen: (() => void) | null
}

interface SetupChecklistProps {
  report: SetupReport
}

/** Renders nothing once every step is done. */
const SetupChecklist = ({ report }: SetupChecklistProps): ReactNode => {
  const navigation = useNavigation()
  const { locationId } = report
  const openLocationForm = (): void => navigation.navigate('LocationForm', {})

  const steps: SetupStep[] = [
    {
      name: 'location',
      icon: 'map-marker-outline',
      isDone: report.hasLocation,
      openScreen: openLocationForm,
    },
    {
      name: 'price',
      icon: 'tag-outline',
      isDone: report.hasPrice,
      openScreen: locationId ? () => navigation.navigate('PriceForm', { locationId }) : null,
    },
    {
      name: 'arm',
      icon: 'gas-station-outline',
      isDone: report.hasArm,
      openScreen: locationId ? () => navigation.navigate('LocationDetail', { locationId }) : null,
    },
    {
      name: 'users',
      icon: 'account-multiple-outline',
      isDone: report.hasUsers,
      openScreen: locationId ? () => navigation.navigate('UserForm', {}) : null,
    },
    {
      name: 'tags',
      icon: 'qrcode',
      isDone: report.hasTags,
      openScreen: () => navigation.navigate('Home', { screen: 'Tags' }),
    },
  ]
  const doneCount = steps.filter(({ isDone }) => isDone).length
  if (doneCount === steps.length) {
    return null
  }

  const renderStep = ({ name, icon, isDone, openScreen }: SetupStep): ReactNode => {
    const hint = openScreen ? t(`reports.setup.${name}.hint`) : t('reports.setup.needsLocation')
    return (
      <ListRow
        key={name}
        title={t(`reports.setup.${name}.title`)}
        titleColor={isDone ? 'textMuted' : 'text'}
        subtitle={isDone ? t('common.done') : hint}
        leading={
          isDone ? (
            <IconCircle icon="check" tone="success" />
          ) : (
            <IconCircle icon={icon} tone={openScreen ? 'primary' : 'neutral'} />
          )
        }
        hasChevron
        onPress={openScreen ?? openLocationForm}
      />
    )
  }

  return (
    <>
      <Card>
        <Text role="heading" variant="title">
          {t('reports.setup.title')}
        </Text>
        <Text color="textMuted">{t('reports.setup.message')}</Text>
        <StackedBar
          height={8}
          segments={steps.map((_, index) => ({ value: 1, color: index < doneCount ? 'brand' : 'neutralContainer' }))}
        />
        <Text variant="label">{t('reports.setup.progress', { doneCount, stepCount: steps.length })}</Text>
      </Card>
      <RowGroup>{steps.map(renderStep)}</RowGroup>
    </>
  )
}

export default SetupChecklist
