import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import ScanView from '@/components/scan/ScanView'
import Screen from '@/components/Screen'
import type { CodeHandler } from '@/hooks/useCodeSubmission'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { updateDraft } from '@/stores/draftStore'
import { showToast } from '@/utils/toast'
import { normalizeRegNumber } from '@/utils/vehicleText'

import { useDraft } from './useDrafts'
import { useTagLookup } from './useTagLookup'

/** Gives a draft another tag, after the server refused its own. */
const RegistrationRescanScreen = ({ navigation, route }: StackScreenProps<'RegistrationRescan'>): ReactNode => {
  const { draftId } = route.params
  const draft = useDraft(draftId)
  const lookUpTag = useTagLookup()

  const handleCode: CodeHandler = async (code) => {
    const result = await lookUpTag(code)
    if (!navigation.isFocused()) {
      return undefined
    }
    switch (result.state) {
      case 'draft':
        return t(result.draft.id === draftId ? 'registration.rescan.sameTag' : 'registration.rescan.otherDraft')
      case 'linked':
        return t('errors.tag_already_linked')
      case 'replaced':
        return t('errors.tag_revoked')
      case 'unused':
        await updateDraft(draftId, () => ({ tag: result.tag }))
        showToast(t('registration.rescan.done'))
        navigation.goBack()
        return undefined
    }
  }

  return (
    <Screen title={t('registration.rescan.title')} subtitle={draft && normalizeRegNumber(draft.values.regNumber)}>
      <ScanView
        expectedKind="vehicle"
        onCode={handleCode}
        notice={<Banner tone="info" text={t('registration.rescan.notice')} />}
      />
    </Screen>
  )
}

export default RegistrationRescanScreen
