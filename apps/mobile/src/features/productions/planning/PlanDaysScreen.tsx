import { z } from 'zod'

import type { Project } from '@/api/generated'
import { useProjectBookingsQuery } from '@/api/projects'
import { useRateCardsQuery } from '@/api/rateCards'
import { FormSkeleton, ScreenLayout } from '@/components'
import { ProjectBoundary } from '@/features/projects/ProjectBoundary'
import { useFormatters } from '@/formatting/useFormatters'

import { copyDayValues, type DayPlanValues } from './dayPlan'
import { DayPlanForm } from './DayPlanForm'

// The parameters come from a URL, so an invalid one is ignored.
const paramsSchema = z.object({
  project_id: z.guid().nullable().catch(null),
  client_id: z.guid().catch(''),
  date: z.iso.date().nullable().catch(null),
})

const DEFAULT_VALUES: DayPlanValues = {
  client_id: '',
  title: '',
  rate_card_id: null,
  dates: [],
  day_type: 'shoot',
  call_min: 8 * 60,
  wrap_min: 18 * 60,
  status: 'requested',
  expiry_date: null,
  address: '',
  talent: '',
}

type Props = { params: object }

/** Starts a production, or with `project_id` adds days to one. */
export function PlanDaysScreen({ params }: Props) {
  const { project_id, client_id, date } = paramsSchema.parse(params)
  if (!project_id) return <NewProduction clientId={client_id} date={date} />

  return (
    <ProjectBoundary projectId={project_id} navigationTitle="Add days">
      {(project) => <FurtherDays project={project} />}
    </ProjectBoundary>
  )
}

function NewProduction({ clientId, date }: { clientId: string; date: string | null }) {
  const { data: cards, isPending, isFetching } = useRateCardsQuery()
  if (isPending && isFetching) return <LoadingForm title="New production" />

  const values = {
    client_id: clientId,
    dates: date ? [date] : [],
    rate_card_id: cards?.[0]?.id ?? null,
  }
  return <DayPlanForm initialValues={{ ...DEFAULT_VALUES, ...values }} />
}

function FurtherDays({ project }: { project: Project }) {
  const format = useFormatters()
  const { data: bookings, isPending, isFetching } = useProjectBookingsQuery(project.id)
  if (isPending && isFetching) return <LoadingForm title="Add days" />

  const previousDay = bookings?.findLast(({ kind }) => kind === 'production')
  const initialValues = {
    ...DEFAULT_VALUES,
    ...(previousDay && copyDayValues(previousDay, format)),
    client_id: project.client_id,
    title: project.title,
  }
  return <DayPlanForm project={project} previousDay={previousDay} initialValues={initialValues} />
}

function LoadingForm({ title }: { title: string }) {
  return (
    <ScreenLayout navigation="close" navigationTitle={title}>
      <FormSkeleton />
    </ScreenLayout>
  )
}
