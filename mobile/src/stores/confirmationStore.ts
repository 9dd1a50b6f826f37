import { create } from 'zustand'

export interface Confirmation {
  /** A question that names the object: "Disable Ada Obi?" */
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }))

export const resolveConfirmation = (isConfirmed: boolean): void => {
  useConfirmationStore.getState().request?.resolve(isConfirmed)
  useConfirmationStore.setState({ request: null })
}

/** Shows the confirmation dialog and resolves with the user's answer. An open dialog is cancelled. */
export const requestConfirmation = (confirmation: Confirmation): Promise<boolean> => {
  resolveConfirmation(false)
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }))
}
