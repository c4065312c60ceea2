import { router } from 'expo-router'
import { useState } from 'react'

import type { Booking, Project } from '@/api/generated'
import { useProjectBookingsQuery } from '@/api/projects'
import {
  ActionSheet,
  Card,
  EmptyState,
  ListCard,
  ListSkeleton,
  QueryBoundary,
  SectionHeader,
  type IconName,
} from '@/components'
import { HistoryRow } from '@/features/clients/profile/HistoryRow'

type EventType = { label: string; icon: IconName; title: string; kind: Booking['kind'] }

const EVENT_TYPES: Record<Project['kind'], EventType[]> = {
  wedding: [
    { label: 'Trial', icon: 'brush-outline', title: 'Bridal trial', kind: 'single' },
    { label: 'Wedding day', icon: 'heart-outline', title: 'Wedding morning', kind: 'party' },
    { label: 'Another event', icon: 'calendar-outline', title: '', kind: 'single' },
  ],
  production: [
    { label: 'Production days', icon: 'videocam-outline', title: '', kind: 'production' },
    { label: 'Lifecast', icon: 'happy-outline', title: 'Lifecast', kind: 'single' },
    { label: 'Sculpt', icon: 'hand-left-outline', title: 'Sculpt', kind: 'single' },
    { label: 'Makeup test', icon: 'brush-outline', title: 'Makeup test', kind: 'single' },
    { label: 'Another session', icon: 'calendar-outline', title: '', kind: 'single' },
  ],
}

type Props = { project: Project }

export function EventsSection({ project }: Props) {
  const bookingsQuery = useProjectBookingsQuery(project.id)
  const [isAdding, setIsAdding] = useState(false)

  function openNewBooking({ title, kind }: EventType) {
    const params = { client_id: project.client_id, project_id: project.id, title, kind }
    router.push({ pathname: kind === 'production' ? '/productions/new' : '/bookings/new', params })
  }

  return (
    <>
      <SectionHeader
        title={project.kind === 'production' ? 'Days and sessions' : 'Events'}
        action={{ label: 'Add', accessibilityLabel: 'Add event', onPress: () => setIsAdding(true) }}
      />
      <QueryBoundary compact query={bookingsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(bookings) =>
          bookings.length === 0 ? (
            <Card>
              <EmptyState
                compact
                motif="calendar"
                title="No events yet"
                message="Every date of this job is listed here."
                action={{
                  label: 'Add the first',
                  variant: 'tonal',
                  icon: 'add',
                  onPress: () => setIsAdding(true),
                }}
              />
            </Card>
          ) : (
            <ListCard>
              {bookings.map((booking) => (
                <HistoryRow key={booking.id} booking={booking} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
      <ActionSheet
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add an event"
        actions={EVENT_TYPES[project.kind].map((type) => ({
          label: type.label,
          icon: type.icon,
          onPress: () => openNewBooking(type),
        }))}
      />
    </>
  )
}
