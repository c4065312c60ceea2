import type { ComponentProps, ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import {
  EmptyState,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
  type BackButtonKind,
  type QueryState,
} from '@/components'

type Props = {
  query: QueryState<unknown>
  navigation?: BackButtonKind
  navigationTitle: string
  notFound: Pick<ComponentProps<typeof EmptyState>, 'motif' | 'title' | 'message'>
  skeleton?: ReactNode
}

/** The screen of a record that `query` has no data for: loading, offline, failed or deleted. */
export function RecordFallbackScreen({
  query,
  navigation = 'back',
  navigationTitle,
  notFound,
  skeleton,
}: Props) {
  return (
    <ScreenLayout navigation={navigation} navigationTitle={navigationTitle}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState {...notFound} action={{ label: 'Go back', onPress: navigateBack }} />
      ) : (
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
