import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import RowGroup from '@/components/RowGroup'
import ScrollContent from '@/components/ScrollContent'
import StateView from '@/components/StateView'
import Text from '@/components/Text'
import VehicleRow from '@/components/vehicles/VehicleRow'
import { useVehicleMutation } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'
import type { ScannedTag, VehicleDetail, VehicleTagRequest } from '@/services/generated'
import * as VehicleService from '@/services/VehicleService'

interface TagReplacementProps {
  vehicle: VehicleDetail
  newTag: ScannedTag
  onRescan: () => void
}

/** Asks before `newTag` replaces the vehicle's tag, then shows the result. */
const TagReplacement = ({ vehicle, newTag, onRescan }: TagReplacementProps): ReactNode => {
  const navigation = useNavigation()
  const { id, version, regNumber, tagId, tagShortCode } = vehicle
  const { submit, isPending, error } = useVehicleMutation((body: VehicleTagRequest) =>
    VehicleService.replaceVehicleTag(id, body),
  )

  // Read from the vehicle, so that a refetch also confirms a replacement whose response was lost.
  if (newTag.payload.endsWith(tagId)) {
    return (
      <ScrollContent footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <StateView
          icon="check"
          tone="success"
          title={t('vehicles.replacement.successTitle')}
          message={t('vehicles.replacement.successMessage', { regNumber, shortCode: tagShortCode })}
        />
      </ScrollContent>
    )
  }

  // The banner shows a failure, instead of the default toast.
  const replaceTag = (): void => submit({ version, tagCode: newTag.payload }, { onError: undefined })

  return (
    <ScrollContent
      footer={
        <>
          {error && <Banner tone="error" text={getErrorText(error)} />}
          <Button label={t('vehicles.replacement.action')} isBusy={isPending} onPress={replaceTag} />
          <Button
            variant="text"
            size="small"
            label={t('vehicles.replacement.rescan')}
            disabled={isPending}
            onPress={onRescan}
          />
        </>
      }
    >
      <RowGroup>
        <VehicleRow vehicle={vehicle} />
      </RowGroup>
      <Card>
        <Text role="heading" variant="title">
          {t('vehicles.replacement.confirmTitle')}
        </Text>
        <Text color="textMuted">{t('vehicles.replacement.confirmMessage')}</Text>
        <Divider dashed />
        <DetailRow label={t('vehicles.replacement.oldTag')} value={tagShortCode} />
        <DetailRow
          label={t('vehicles.replacement.newTag')}
          value={newTag.shortCode ?? t('vehicles.replacement.preprintedTag')}
        />
      </Card>
    </ScrollContent>
  )
}

export default TagReplacement
