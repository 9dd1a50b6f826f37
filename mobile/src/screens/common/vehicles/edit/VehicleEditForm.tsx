import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import ScrollContent from '@/components/ScrollContent'
import SubmitProgress from '@/components/vehicleForm/SubmitProgress'
import VehicleFormFields from '@/components/vehicleForm/VehicleFormFields'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrentUser } from '@/hooks/useSession'
import { showSubmitError } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { VehicleDetail } from '@/services/generated'
import { getVehicleFields, type VehicleFields } from '@/services/vehicleFormRules'
import { isStaleVersionError } from '@/services/VehicleService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { getChanges } from '@/utils/changes'
import { preventHyphenBreaks } from '@/utils/lineBreaks'
import { showToast } from '@/utils/toast'

import EditNotices from './EditNotices'
import LocationField from './LocationField'
import { useVehicleEdit } from './useVehicleEdit'
import { listReviewedChanges } from './vehicleChanges'

interface VehicleEditFormProps {
  initialVehicle: VehicleDetail
}

const VehicleEditForm = ({ initialVehicle }: VehicleEditFormProps): ReactNode => {
  const navigation = useNavigation()
  const { role } = useCurrentUser()
  const { seenVehicle, reloadedChanges, form, photoEditor, isEdited, save, reload } = useVehicleEdit(initialVehicle)
  const { disableGuard } = useLeaveGuard(isEdited)

  /** Resolves with whether `fields` may be saved, given what they would do to the vehicle's approval. */
  const confirmReviewedChanges = async (fields: VehicleFields): Promise<boolean> => {
    const names = listReviewedChanges(getChanges(fields, getVehicleFields(seenVehicle)), role)
    if (seenVehicle.status === 'suspended') {
      const message = t('registration.edit.lockedWhileSuspended')
      names.forEach((name, index) => form.setError(name, { message }, { shouldFocus: index === 0 }))
      return names.length === 0
    }
    if (seenVehicle.status !== 'approved' || names.length === 0) {
      return true
    }
    const labels = names.map((name) => t(`registration.fields.${name}`).toLowerCase())
    return requestConfirmation({
      title: t('registration.edit.reviewTitle', { regNumber: preventHyphenBreaks(seenVehicle.regNumber) }),
      message: t('registration.edit.reviewMessage', { fields: labels.join(', ') }),
      confirmLabel: t('registration.edit.reviewConfirm'),
    })
  }

  const submitForm = form.handleSubmit(async (fields) => {
    if (!(await confirmReviewedChanges(fields))) {
      return
    }
    save.submit(fields, {
      onSuccess: ({ regNumber, status }) => {
        const isSubmitted = status === 'pending' && seenVehicle.status !== 'pending'
        showToast(t(isSubmitted ? 'registration.edit.submitted' : 'registration.edit.saved', { regNumber }))
        disableGuard()
        navigation.goBack()
      },
      onError: (error) => {
        if (!isStaleVersionError(error)) {
          showSubmitError(form, error, { duplicate_reg_number: 'regNumber', location_inactive: 'locationId' })
        }
      },
    })
  })

  const footer = isStaleVersionError(save.error) ? (
    <>
      <Banner tone="error" text={t('errors.stale_version')} />
      <Button icon="refresh" label={t('common.reload')} isBusy={reload.isPending} onPress={reload.submit} />
    </>
  ) : (
    <>
      {save.isPending && <SubmitProgress photos={photoEditor.visiblePhotos} progress={save.progress} />}
      <Button
        label={t(seenVehicle.status === 'rejected' ? 'registration.edit.resubmit' : 'registration.edit.save')}
        isBusy={save.isPending}
        disabled={photoEditor.isPicking}
        onPress={submitForm}
      />
    </>
  )

  return (
    // The key scrolls a reloaded form to the top, where the other user's changes are listed.
    <ScrollContent key={seenVehicle.version} footer={footer}>
      <EditNotices vehicle={seenVehicle} reloadedChanges={reloadedChanges} />
      <VehicleFormFields
        form={form}
        ownVehicle={{ excludeVehicleId: seenVehicle.id }}
        photoEditor={photoEditor}
        isSubmitting={save.isPending}
        progress={save.progress}
      >
        {role === 'admin' && <LocationField form={form} />}
      </VehicleFormFields>
    </ScrollContent>
  )
}

export default VehicleEditForm
