import { router } from 'expo-router'

import { useBookingEdits, useBookingQuery } from '@/api/bookings'
import type { Booking, PartyMember, Timeline } from '@/api/generated'
import { useTimelineQuery } from '@/api/timelines'
import {
  Alert,
  Badge,
  CardSkeleton,
  Checkbox,
  EmptyState,
  ListCard,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
} from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { UnmatchedAllergyAlerts } from '@/features/party/PartyAllergyAlerts'
import { useMemberAllergies } from '@/features/party/useMemberAllergies'
import { useFormatters } from '@/formatting/useFormatters'

import { ArtistCard } from './ArtistCard'
import { DelayCard } from './DelayCard'
import { isOutdated } from './draft'
import { getFinishAt, listAppointments } from './progress'
import { ReadyByHeader } from './ReadyByHeader'

const TITLE = 'On the day'

type Props = { bookingId: string }

export function OnTheDayScreen({ bookingId }: Props) {
  const bookingQuery = useBookingQuery(bookingId)
  const timelineQuery = useTimelineQuery(bookingQuery.data)
  const { data: timeline } = timelineQuery

  return (
    <BookingBoundary query={bookingQuery} navigationTitle={TITLE}>
      {(booking) =>
        timeline ? (
          <DayProgress booking={booking} timeline={timeline} />
        ) : (
          <ScreenLayout navigation="back" navigationTitle={TITLE}>
            <QueryBoundary query={timelineQuery} skeleton={<CardSkeleton />}>
              {() => (
                <EmptyState
                  motif="calendar"
                  title="No timeline yet"
                  message="Plan one to see who is next on the day, and to tick people off as they’re ready."
                  action={{
                    label: 'Plan the timeline',
                    onPress: () => router.replace(`/bookings/${booking.id}/timeline`),
                  }}
                />
              )}
            </QueryBoundary>
          </ScreenLayout>
        )
      }
    </BookingBoundary>
  )
}

function DayProgress({ booking, timeline }: { booking: Booking; timeline: Timeline }) {
  const format = useFormatters()
  const { updateBooking } = useBookingEdits()
  const getAllergies = useMemberAllergies(booking)
  const { artist_names: artistNames, delay_min: delayMin } = timeline
  const appointments = listAppointments(booking, timeline)
  const remaining = appointments.filter(({ member }) => member.finished_at === null)

  function setFinished({ id }: PartyMember, isFinished: boolean) {
    const finished_at = isFinished ? new Date().toISOString() : null
    updateBooking(booking, { party_members: [{ id, finished_at }] })
  }

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle={TITLE}
      headerContent={
        <ReadyByHeader
          label={delayMin > 0 ? 'New finish' : 'Everyone ready by'}
          time={getFinishAt(booking, timeline)}
          booking={booking}
          ceremonyMin={timeline.ceremony_min}
        />
      }
    >
      {isOutdated(booking, timeline, format.timeZone) && (
        <Alert
          tone="warning"
          message="The booking changed after this plan was saved."
          action={{
            label: 'Update',
            onPress: () => router.push(`/bookings/${booking.id}/timeline`),
          }}
        />
      )}
      <UnmatchedAllergyAlerts booking={booking} />
      {remaining.length === 0 && (
        <Alert
          tone="success"
          title="Everyone is done."
          message={timeline.touch_up_min > 0 ? 'Only the touch-ups are left.' : undefined}
        />
      )}
      {artistNames.map((name, index) => (
        <ArtistCard
          key={index}
          artistName={artistNames.length > 1 ? name : null}
          remaining={remaining.filter(({ artistIndex }) => artistIndex === index)}
          getAllergies={getAllergies}
          onFinish={(member) => setFinished(member, true)}
        />
      ))}
      <DelayCard booking={booking} timeline={timeline} />

      <SectionHeader
        title="Everyone"
        detail={`${appointments.length - remaining.length} of ${appointments.length} ready`}
      />
      <ListCard>
        {appointments.map(({ member, artistIndex, startAt, endAt }) => (
          <Checkbox
            key={member.id}
            label={member.name}
            subtitle={[
              member.finished_at
                ? `Ready at ${format.formatTime(member.finished_at)}`
                : format.formatTimeRange(startAt, endAt),
              artistNames.length > 1 && artistNames[artistIndex],
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              getAllergies(member) !== '' && <Badge tone="danger" icon="warning" label="Allergy" />
            }
            checked={member.finished_at !== null}
            onChange={(isChecked) => setFinished(member, isChecked)}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  )
}
