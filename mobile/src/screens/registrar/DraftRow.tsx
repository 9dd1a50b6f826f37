import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/IconButton'
import ListRow from '@/components/ListRow'
import StatusPill from '@/components/StatusPill'
import FormPhotoImage from '@/components/vehicleForm/FormPhotoImage'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import type { Draft } from '@/stores/draftStore'
import { layout, radius, spacing } from '@/theme/layout'
import { formatAge } from '@/utils/dates'
import { getUnsentFileNames, getVisiblePhotos } from '@/utils/formPhotos'
import { normalizeRegNumber } from '@/utils/vehicleText'

import { useDraftDeletion } from './useDrafts'

interface DraftRowProps {
  draft: Draft
}

const DraftRow = ({ draft }: DraftRowProps): ReactNode => {
  const navigation = useNavigation()
  const now = useCurrentTime()
  const deleteDraft = useDraftDeletion(draft)
  const title = normalizeRegNumber(draft.values.regNumber) || t('registration.drafts.noNumber')
  const [firstPhoto] = getVisiblePhotos(draft.photos)
  const unsentCount = draft.vehicleId ? getUnsentFileNames(draft.photos).length : 0

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <ListRow
          title={title}
          titleVariant="plate"
          subtitle={
            unsentCount > 0
              ? t('registration.drafts.unsentPhotos', { count: unsentCount })
              : t('registration.drafts.savedAge', { age: formatAge(draft.savedAt, now) })
          }
          leading={
            <View>
              <VehiclePhoto vehicle={draft.values} photoUrl={null} />
              {firstPhoto && <FormPhotoImage photo={firstPhoto} style={[StyleSheet.absoluteFill, styles.photo]} />}
            </View>
          }
          trailing={<StatusPill tone="neutral" label={t('registration.drafts.status')} />}
          onPress={() => navigation.navigate('RegistrationForm', { draftId: draft.id })}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('registration.drafts.deleteNamed', { title })}
        onPress={deleteDraft}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  photo: { borderRadius: radius.control },
})

export default DraftRow
