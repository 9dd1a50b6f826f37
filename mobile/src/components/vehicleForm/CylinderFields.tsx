import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Banner from '@/components/Banner'
import DateField from '@/components/DateField'
import FormTextField from '@/components/FormTextField'
import { t } from '@/lang/i18n'
import { spacing } from '@/theme/layout'
import { formatDate, getToday } from '@/utils/dates'

import type { VehicleForm } from './VehicleForm'

/** The width, at the default font scale, below which the fields go on separate lines. */
const MIN_FIELD_WIDTH = 165

interface CylinderFieldsProps {
  form: VehicleForm
}

const CylinderFields = ({ form: { control } }: CylinderFieldsProps): ReactNode => {
  const {
    field: { value: testDueOn, onChange },
    fieldState,
  } = useController({ control, name: 'cylinderTestDueOn' })
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale }

  return (
    <>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="cylinderKg"
          label={t('registration.fields.cylinderKg')}
          suffix={t('common.kilogramUnit')}
          inputMode="decimal"
          returnKeyType="done"
          style={fieldStyle}
        />
        <DateField
          label={t('registration.fields.cylinderTestDueOn')}
          helperText={testDueOn ? undefined : t('registration.optional')}
          value={testDueOn}
          errorText={fieldState.error?.message}
          onChange={onChange}
          onClear={() => onChange(null)}
          style={fieldStyle}
        />
      </View>
      {testDueOn !== null && testDueOn < getToday() && (
        <Banner
          tone="warning"
          text={t('vehicles.cylinderTest.overdueNotice', { date: formatDate(testDueOn) })}
          isAnnounced
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})

export default CylinderFields
