/** Returns the id after `currentId` in `queueIds`, wrapping around and skipping `reviewedIds`. */
export const findNextReviewId = (queueIds: string[], currentId: string, reviewedIds: string[]): string | undefined => {
  const nextIndex = queueIds.indexOf(currentId) + 1
  return [...queueIds.slice(nextIndex), ...queueIds].find((id) => id !== currentId && !reviewedIds.includes(id))
}
