import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import OfflineBanner from './OfflineBanner'
import QueryPlaceholder from './QueryPlaceholder'

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>
  errorTitle: string
  children: (data: Data) => ReactNode
}

/** A screen body with the loading, error and offline states of `query`. */
const QueryView = <Data,>({ query, errorTitle, children }: QueryViewProps<Data>): ReactNode =>
  query.data === undefined ? (
    <QueryPlaceholder query={query} errorTitle={errorTitle} />
  ) : (
    <>
      <OfflineBanner query={query} />
      {children(query.data)}
    </>
  )

export default QueryView
