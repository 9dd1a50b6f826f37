import { useQueryClient } from '@tanstack/react-query'

import { type IdempotentMutation, useIdempotentMutation } from '@/hooks/useIdempotentMutation'
import { cacheReceipt } from '@/hooks/useReceipts'
import * as ReceiptService from '@/services/ReceiptService'

import type { Correction } from './fillCorrection'

/** The request needs no `clientKey`, because the server voids a fill only once. */
export const useVoidFill = (fillId: string): IdempotentMutation<void, Correction> => {
  const queryClient = useQueryClient()
  const voidFill = async (correction: Correction): Promise<void> => {
    const { voidedFill, replacementFill } = await ReceiptService.voidFill(fillId, correction)
    if (replacementFill) {
      cacheReceipt(queryClient, replacementFill)
    }
    cacheReceipt(queryClient, voidedFill)
  }
  return useIdempotentMutation(voidFill, ['fill'])
}
