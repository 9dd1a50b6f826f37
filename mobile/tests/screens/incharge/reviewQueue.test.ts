import { findNextReviewId } from '@/screens/incharge/reviewQueue'

it.each([
  ['returns the following id', ['a', 'b', 'c'], 'b', [], 'c'],
  ['wraps around to the oldest id', ['a', 'b', 'c'], 'c', [], 'a'],
  ['starts at the oldest id when the current one has left the queue', ['a', 'c'], 'b', [], 'a'],
  ['skips reviewed ids that the queue still lists', ['a', 'b', 'c'], 'c', ['a'], 'b'],
  ['returns undefined when no other id remains', ['a', 'b'], 'b', ['a'], undefined],
])('%s', (_title, queueIds, currentId, reviewedIds, expectedId) => {
  expect(findNextReviewId(queueIds, currentId, reviewedIds)).toBe(expectedId)
})
