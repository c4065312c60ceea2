import { useContext, type ReactNode } from 'react'

import { EmptyState } from './EmptyState'
import { ErrorMessageContext } from './screenContexts'
import { ListSkeleton } from './Skeleton'

export type QueryState<Data> = {
  data: Data | undefined
  error: unknown
  isPending: boolean
  fetchStatus: 'fetching' | 'paused' | 'idle'
  refetch: () => unknown
}

type Props<Data> = {
  query: QueryState<Data>
  skeleton?: ReactNode
  compact?: boolean
  children: (data: Data) => ReactNode
}

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code
}

/** Cached data takes precedence over a failed or paused refetch. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  compact,
  children,
}: Props<Data>) {
  const getErrorMessage = useContext(ErrorMessageContext)
  const { data, error, fetchStatus, refetch } = query

  if (data !== undefined) return children(data)
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        compact={compact}
        motif="offline"
        title="Not on this phone yet"
        message="This will load by itself as soon as you’re back online."
      />
    )
  }
  if (!error || fetchStatus === 'fetching') return skeleton
  return (
    <EmptyState
      compact={compact}
      motif="error"
      title={hasErrorCode(error, 'timeout') ? 'This is taking too long' : 'This didn’t load'}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', icon: 'refresh', onPress: () => void refetch() }}
    />
  )
}
