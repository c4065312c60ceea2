import type { Project } from '@/api/generated'
import { ScreenLayout } from '@/components'
import { ProjectContinuitySection } from '@/features/continuity/ProjectContinuitySection'
import { ExpensesSection } from '@/features/expenses/ExpensesSection'
import { BillDaysButton } from '@/features/productions/billing/BillDaysButton'
import { ProductionSections } from '@/features/productions/project/ProductionSections'
import { ProjectDocumentsSection } from '@/features/productions/project/ProjectDocumentsSection'
import { ProjectTotalsCard } from '@/features/productions/project/ProjectTotalsCard'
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
      overlap
      navigation="back"
      navigationTitle="Project"
      overline={PROJECT_KIND_LABELS[project.kind]}
      title={project.title}
      actions={<ProjectMenu project={project} />}
      footer={
        project.kind === 'production' && (
          <BillDaysButton project={project} label="Invoice or quote" />
        )
      }
      onRefresh={refreshScreen}
    >
      <ProjectTotalsCard project={project} />
      <EventsSection project={project} />
      <ProjectContinuitySection project={project} />
      <ProjectDocumentsSection project={project} />
      <ProductionSections project={project} />
      <ExpensesSection project={project} />
      <PeopleSection project={project} />
      <ProjectNotesSection project={project} />
    </ScreenLayout>
  )
}
