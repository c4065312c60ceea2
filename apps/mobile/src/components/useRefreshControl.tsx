import { useEffect, useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { colors } from '@/theme'

// A refetch that is paused while offline stays pending until the connection returns.
const MAX_SPINNER_DURATION_MS = 15_000

export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false)

  useEffect(() => {
    if (!isRefreshing) return
    const timeoutId = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isRefreshing])

  async function handleRefresh() {
    setIsRefreshing(true)
    try {
      await onRefresh?.()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        progressViewOffset={topOffset}
        tintColor={colors.accent}
        colors={[colors.primary]}
      />
    )
  )
}
