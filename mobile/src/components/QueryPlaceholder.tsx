import type { ReactNode } from 'react'

import ErrorView from './ErrorView'
import ScrollContent from './ScrollContent'
import Skeleton from './Skeleton'

interface QueryPlaceholderProps {
  query: { error: Error | null; refetch: () => unknown }
  errorTitle: string
}

/** The screen body while `query` has no data: loading, or failed. */
const QueryPlaceholder = ({ query: { error, refetch }, errorTitle }: QueryPlaceholderProps): ReactNode => (
  <ScrollContent>
    {error ? <ErrorView title={errorTitle} error={error} onRetry={refetch} /> : <Skeleton />}
  </ScrollContent>
)

export default QueryPlaceholder
