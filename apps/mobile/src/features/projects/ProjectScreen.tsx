import type { Project } from '@/api/generated'
import { ScreenLayout } from '@/components'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { EventsSection } from './EventsSection'
import { PeopleSection } from './PeopleSection'
import { ProjectBoundary } from './ProjectBoundary'
import { ProjectMenu } from './ProjectMenu'
import { ProjectNotesSection } from './ProjectNotesSection'
import { PROJECT_KIND_LABELS } from './projectText'

type Props = { projectId: string }

export function ProjectScreen({ projectId }: Props) {
  return (
    <ProjectBoundary projectId={projectId} navigationTitle="Project">
      {(project) => <ProjectDetail project={project} />}
    </ProjectBoundary>
  )
}

function ProjectDetail({ project }: { project: Project }) {
  const refreshScreen = useRefreshScreen()

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Project"
      overline={PROJECT_KIND_LABELS[project.kind]}
      title={project.title}
      actions={<ProjectMenu project={project} />}
      onRefresh={refreshScreen}
    >
      <EventsSection project={project} />
      <PeopleSection project={project} />
      <ProjectNotesSection project={project} />
    </ScreenLayout>
  )
}
