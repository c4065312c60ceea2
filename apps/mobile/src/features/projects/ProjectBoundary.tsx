import type { ReactNode } from 'react'

import type { Project } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import { ListSkeleton } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'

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
    <RecordFallbackScreen
      query={query}
      navigationTitle={navigationTitle}
      notFound={{
        motif: 'calendar',
        title: 'This project is gone',
        message: 'Its bookings are still in your calendar.',
      }}
      skeleton={<ListSkeleton rowCount={3} />}
    />
  )
}
