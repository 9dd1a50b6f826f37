import { type Query, QueryClient } from '@tanstack/react-query'

import type { Entity } from './generated'

/** The first element of every query key, with the entities whose changes make that data stale. */
const TOPICS_BY_QUERY_ROOT = {
  currentUser: ['user', 'location'],
  users: ['user', 'location'],
  locations: ['location'],
  tagBatches: ['tag_batch', 'vehicle'],
  vehicles: ['vehicle', 'account'],
  gateEntries: ['gate_entry', 'fill'],
  queue: ['gate_entry', 'fill', 'vehicle', 'account', 'location'],
  receipts: ['fill'],
  accounts: ['account', 'fill'],
  handovers: ['cash_handover', 'fill'],
  reports: ['user', 'location', 'tag_batch', 'vehicle', 'gate_entry', 'fill', 'account', 'cash_handover'],
  setupReport: ['user', 'location', 'tag_batch', 'vehicle'],
  audit: ['user', 'location', 'tag_batch', 'vehicle', 'gate_entry', 'fill', 'account', 'cash_handover'],
  // A scan is fetched when the user scans, never in the background.
  scans: [],
} satisfies Record<string, Entity[]>

export type QueryRoot = keyof typeof TOPICS_BY_QUERY_ROOT

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryRoot, ...unknown[]]
    queryMeta: { isPersisted?: boolean }
  }
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // axios-retry does the retrying. `always` makes an offline query fail instead of pausing.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      // The default mode would queue a write while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  })

export const dependsOnTopics = ({ queryKey: [root] }: Query, topics: Entity[]): boolean =>
  TOPICS_BY_QUERY_ROOT[root].some((topic) => topics.includes(topic))

/** Refetches the visible queries that depend on `topics`, and marks the others stale. */
export const invalidateTopics = (queryClient: QueryClient, topics: Entity[]): Promise<void> =>
  queryClient.invalidateQueries({ predicate: (query) => dependsOnTopics(query, topics) })
