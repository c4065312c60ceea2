import type { ReactNode } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import type { Project } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import { EmptyState, ListSkeleton, navigateBack, QueryBoundary, ScreenLayout } from '@/components'

type Props = {
  projectId: string
  navigationTitle: string
  children: (project: Project) => ReactNode
}

/** Shows a whole screen for the loading, missing and error states of one project. */
export function ProjectBoundary({ projectId, navigationTitle, children }: Props) {
  const query = useProjectQuery(projectId)
  if (query.data) return children(query.data)

  return (
    <ScreenLayout navigation="back" navigationTitle={navigationTitle}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          motif="calendar"
          title="This project is gone"
          message="Its bookings are still in your calendar."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {children}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
