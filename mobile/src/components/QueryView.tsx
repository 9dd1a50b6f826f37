import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import ErrorView from './ErrorView'
import OfflineBanner from './OfflineBanner'
import ScrollContent from './ScrollContent'
import Skeleton from './Skeleton'

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>
  errorTitle: string
  children: (data: Data) => ReactNode
}

/** A screen body with the loading, error and offline states of `query`. */
const QueryView = <Data,>({ query, errorTitle, children }: QueryViewProps<Data>): ReactNode =>
  query.data === undefined ? (
    <ScrollContent>
      {query.isError ? <ErrorView title={errorTitle} error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </ScrollContent>
  ) : (
    <>
      <OfflineBanner query={query} />
      {children(query.data)}
    </>
  )

export default QueryView
