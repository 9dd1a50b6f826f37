import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useColors } from '@/theme/ColorsContext'

/** A pull-to-refresh control that spins for the user's own pull, not for a background refetch. */
export const useRefreshControl = (
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined => {
  const colors = useColors()
  const [isRefreshing, setIsRefreshing] = useState(false)

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true)
          void onRefresh().finally(() => setIsRefreshing(false))
        }}
      />
    )
  )
}
