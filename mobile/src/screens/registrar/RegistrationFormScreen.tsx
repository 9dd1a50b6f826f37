import { type ReactNode, useState } from 'react'

import type { StackScreenProps } from '@/navigation/routes'

import DraftForm from './DraftForm'
import { useDraft } from './useDrafts'

const RegistrationFormScreen = ({ navigation, route }: StackScreenProps<'RegistrationForm'>): ReactNode => {
  const storedDraft = useDraft(route.params.draftId)
  // Submitting or deleting removes the draft before this screen closes, so its last state is retained.
  const [draft, setDraft] = useState(storedDraft)
  if (storedDraft && storedDraft !== draft) {
    setDraft(storedDraft)
  }

  return draft && <DraftForm key={draft.id} draft={draft} navigation={navigation} />
}

export default RegistrationFormScreen
