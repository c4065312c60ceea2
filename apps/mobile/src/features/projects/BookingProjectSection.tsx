import { router } from 'expo-router'

import type { Booking, Project } from '@/api/generated'
import { useProjectBookingsQuery, useProjectQuery } from '@/api/projects'
import { ListCard, ListItem, SectionHeader } from '@/components'
import { HistoryRow } from '@/features/clients/profile/HistoryRow'
import { formatCount } from '@/formatting/text'

import { PROJECT_KIND_LABELS } from './projectText'

const MAX_EVENT_ROW_COUNT = 3

type Props = { booking: Booking }

/** Links a booking to its project and to the project's other events. */
export function BookingProjectSection({ booking }: Props) {
  const project = useProjectQuery(booking.project_id).data
  return project ? <ProjectLinks project={project} booking={booking} /> : null
}

function ProjectLinks({ project, booking }: Props & { project: Project }) {
  const bookings = useProjectBookingsQuery(project.id).data ?? [booking]
  const otherBookings = bookings.filter(({ id }) => id !== booking.id)

  return (
    <>
      <SectionHeader title={PROJECT_KIND_LABELS[project.kind]} />
      <ListCard>
        <ListItem
          icon="albums-outline"
          title={project.title}
          subtitle={formatCount(otherBookings.length + 1, 'event')}
          onPress={() => router.push(`/projects/${project.id}`)}
        />
        {otherBookings.slice(0, MAX_EVENT_ROW_COUNT).map((other) => (
          <HistoryRow key={other.id} booking={other} />
        ))}
      </ListCard>
    </>
  )
}
