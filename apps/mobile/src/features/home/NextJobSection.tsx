import { router } from 'expo-router'

import { Card, CardSkeleton, EmptyState, ListSkeleton, QueryBoundary } from '@/components'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import type { Agenda } from './agenda'
import { NextJobCard } from './NextJobCard'
import { useAgendaQuery } from './useAgendaQuery'
import { useSetupSteps, type SetupStep } from './useSetupSteps'

/** Always starts with a card, which overlaps the header. */
export function NextJobSection() {
  const agendaQuery = useAgendaQuery()
  const { steps, isLoading } = useSetupSteps()
  const refreshScreen = useRefreshScreen()
  const agenda = agendaQuery.data

  if (agenda?.nextJob) return <NextJobCard booking={agenda.nextJob} />
  if (isLoading || (agendaQuery.isFetching && !agenda)) {
    return (
      <>
        <CardSkeleton />
        <ListSkeleton rowCount={3} />
      </>
    )
  }
  return (
    <Card>
      <QueryBoundary compact query={{ ...agendaQuery, refetch: refreshScreen }}>
        {(loadedAgenda) => <NoJobState agenda={loadedAgenda} steps={steps} />}
      </QueryBoundary>
    </Card>
  )
}

type Props = { agenda: Agenda; steps: SetupStep[] }

function NoJobState({ agenda, steps }: Props) {
  const nextStep = steps.find(({ isDone }) => !isDone)
  const isNewAccount = steps.some(({ key, isDone }) => key === 'booking' && !isDone)

  if (isNewAccount && nextStep) {
    return (
      <EmptyState
        compact
        motif="palette"
        title="Welcome to your studio"
        message={nextStep.prompt}
        action={{ label: nextStep.actionLabel, onPress: () => router.push(nextStep.href) }}
      />
    )
  }
  if (agenda.todayBookings.length > 0) {
    return <EmptyState compact motif="done" title="That’s a wrap" message="No more jobs today." />
  }
  return (
    <EmptyState
      compact
      motif="calendar"
      title="A day to yourself"
      message="Nothing is booked today."
      action={{
        variant: 'tonal',
        icon: 'add',
        label: 'Add a booking',
        onPress: () => router.push('/bookings/new'),
      }}
    />
  )
}
