import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import SubmitProgress from '@/components/vehicleForm/SubmitProgress'
import VehicleFormFields from '@/components/vehicleForm/VehicleFormFields'
import { useDevice } from '@/device/DeviceContext'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { usePhotoEditor } from '@/hooks/usePhotoEditor'
import { useUploadMutation } from '@/hooks/useUploadMutation'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { type ApiErrorCode, getErrorCode } from '@/services/ApiError'
import * as DraftService from '@/services/DraftService'
import { type VehicleFields, vehicleFormSchema } from '@/services/vehicleFormRules'
import { useIsOffline } from '@/stores/connectionStore'
import { type Draft, hasContent, useDraftStorageStore } from '@/stores/draftStore'
import { joinDetails } from '@/utils/text'

import DraftNotice from './DraftNotice'
import { useDraftAutosave } from './useDraftAutosave'
import { useDraftDeletion } from './useDrafts'

const UNUSABLE_TAG_CODES: ApiErrorCode[] = ['tag_already_linked', 'tag_revoked', 'unrecognised_code']

const STOP_CONFIRMATION = {
  title: t('registration.form.stopTitle'),
  message: t('registration.form.stopMessage'),
  confirmLabel: t('registration.form.stopConfirm'),
  cancelLabel: t('registration.form.stopCancel'),
}

interface DraftFormProps extends Pick<StackScreenProps<'RegistrationForm'>, 'navigation'> {
  draft: Draft
}

const DraftForm = ({ draft, navigation }: DraftFormProps): ReactNode => {
  const { playHaptics } = useDevice()
  const isOffline = useIsOffline()
  const form = useZodForm(vehicleFormSchema, draft.values)
  useDraftAutosave(draft.id, form)
  const hasSaveFailed = useDraftStorageStore((storage) => storage.hasSaveFailed)
  const photoEditor = usePhotoEditor(draft.photos, DraftService.buildPhotoUpdater(draft.id), draft.id)
  const { submit, isPending, progress } = useUploadMutation((fields: VehicleFields, context) =>
    DraftService.submitDraft(draft, fields, context),
  )
  const { disableGuard } = useLeaveGuard(isPending, STOP_CONFIRMATION)
  const deleteDraft = useDraftDeletion(draft, () => navigation.goBack())
  const { shortCode } = draft.tag

  const submitForm = form.handleSubmit((fields) =>
    submit(fields, {
      onSuccess: ({ id, regNumber }) => {
        void playHaptics('success')
        disableGuard()
        navigation.replace('RegistrationSuccess', { vehicleId: id, regNumber })
      },
      onError: (error) => {
        showSubmitError(form, error, { duplicate_reg_number: 'regNumber' })
        if (UNUSABLE_TAG_CODES.includes(getErrorCode(error))) {
          navigation.navigate('RegistrationRescan', { draftId: draft.id })
        }
      },
    }),
  )

  return (
    <Screen
      title={t('registration.form.title')}
      subtitle={joinDetails(
        shortCode ? t('registration.form.tag', { shortCode }) : t('registration.form.newTag'),
        hasContent(draft) && !hasSaveFailed && t('registration.form.saved'),
      )}
      action={
        hasContent(draft) && !isPending
          ? { icon: 'trash-can-outline', label: t('registration.drafts.delete'), onPress: deleteDraft }
          : undefined
      }
    >
      {hasSaveFailed && <Banner tone="error" text={t('registration.form.saveError')} isFullWidth />}
      {isOffline && !hasSaveFailed && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={t('registration.form.offline')}
          action={{
            label: t('registration.scanNext'),
            onPress: () => navigation.popTo('Home', { screen: 'RegistrationScan' }),
          }}
          isFullWidth
        />
      )}
      <ScrollContent
        footer={
          <>
            {isPending ? (
              <SubmitProgress photos={photoEditor.visiblePhotos} progress={progress} />
            ) : (
              <DraftNotice draft={draft} onMove={(locationId) => form.setValue('locationId', locationId)} />
            )}
            <Button
              label={t(draft.vehicleId && !isPending ? 'registration.form.finish' : 'registration.form.submit')}
              isBusy={isPending}
              disabled={photoEditor.isPicking}
              onPress={submitForm}
            />
          </>
        }
      >
        <VehicleFormFields
          form={form}
          ownVehicle={{ clientKey: draft.id }}
          photoEditor={photoEditor}
          isSubmitting={isPending}
          progress={progress}
        />
      </ScrollContent>
    </Screen>
  )
}

export default DraftForm
