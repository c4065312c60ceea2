import { router } from 'expo-router'

import { useBookingEdits, useBookingQuery } from '@/api/bookings'
import type { Booking, Project } from '@/api/generated'
import { useClientProjectsQuery, useProjectEdits } from '@/api/projects'
import { Icon, ListCard, ListItem, navigateBack, ScreenLayout, Text } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'

import { getDefaultProjectTitle, PROJECT_KIND_LABELS } from './projectText'

type Props = { bookingId: string }

export function ChooseProjectScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Project">
      {(booking) => <ProjectChoices booking={booking} />}
    </BookingBoundary>
  )
}

function ProjectChoices({ booking }: { booking: Booking }) {
  const projects = useClientProjectsQuery(booking.client_id).data ?? []
  const { createProject } = useProjectEdits()
  const { updateBooking } = useBookingEdits()

  function moveToProject(project_id: string | null) {
    updateBooking(booking, { project_id })
    navigateBack()
  }

  function startProject(kind: Project['kind']) {
    const title = getDefaultProjectTitle(kind, booking.client.name)
    const project_id = createProject({ client_id: booking.client_id, kind, title })
    updateBooking(booking, { project_id })
    router.replace(`/projects/${project_id}`)
  }

  return (
    <ScreenLayout navigation="close" navigationTitle="Project">
      <Text color="textSecondary">
        A project keeps the dates of one job together, such as a trial and the wedding day.
      </Text>
      <ListCard>
        {projects.map(({ id, title, kind }) => (
          <ListItem
            key={id}
            icon="albums-outline"
            title={title}
            subtitle={PROJECT_KIND_LABELS[kind]}
            trailing={id === booking.project_id && <Icon name="checkmark" color="primary" />}
            showChevron={false}
            onPress={() => moveToProject(id)}
          />
        ))}
        <ListItem
          icon="heart-outline"
          title="New wedding"
          onPress={() => startProject('wedding')}
        />
        <ListItem
          icon="videocam-outline"
          title="New production"
          onPress={() => startProject('production')}
        />
        {booking.project_id && (
          <ListItem
            icon="close-circle-outline"
            title="No project"
            showChevron={false}
            onPress={() => moveToProject(null)}
          />
        )}
      </ListCard>
    </ScreenLayout>
  )
}
