import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'

import { createQueryClient } from '@/services/queryClient'
import { createPersistOptions } from '@/services/queryPersistence'

interface QueryProviderProps extends PropsWithChildren {
  accessScope: string
}

/** Holds the server data of one access scope. Mount it with the scope as its `key`. */
const QueryProvider = ({ accessScope, children }: QueryProviderProps): ReactNode => {
  const [queryClient] = useState(createQueryClient)
  const [persistOptions] = useState(() => createPersistOptions(accessScope))

  // Deferred until the persister has unsubscribed, or it would store the emptied cache.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient])

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  )
}

export default QueryProvider
