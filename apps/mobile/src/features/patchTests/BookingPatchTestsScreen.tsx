import { useBookingQuery } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { usePatchTestsQuery } from '@/api/patchTests'
import { useReadinessQuery } from '@/api/readiness'
import { Alert, QueryBoundary, ScreenLayout } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { identifyPerson, listClientIds, listPeople } from '@/features/looks/people'
import { useFormatters } from '@/formatting/useFormatters'
import { useRefreshScreen } from '@/offline/useRefreshScreen'

import { PersonPatchTestsSection } from './PersonPatchTestsSection'

const WARNINGS: Record<string, string> = {
  missing: 'A patch test is missing.',
  failed: 'A patch test failed. Test another product.',
  expired: 'A patch test will have expired by this date.',
  too_recent: 'A patch test was applied too close to this date.',
  pending: 'A patch test is waiting for its result.',
}

type Props = { bookingId: string }

export function BookingPatchTestsScreen({ bookingId }: Props) {
  return (
    <BookingBoundary query={useBookingQuery(bookingId)} navigationTitle="Patch tests">
      {(booking) => <BookingPatchTests booking={booking} />}
    </BookingBoundary>
  )
}

function BookingPatchTests({ booking }: { booking: Booking }) {
  const format = useFormatters()
  const refreshScreen = useRefreshScreen()
  const testsQuery = usePatchTestsQuery(listClientIds(booking))
  const item = useReadinessQuery(booking.id).data?.items.find(({ kind }) => kind === 'patch_test')
  const warning = item && WARNINGS[item.status]
  const people =
    booking.party_members.length > 0 ? listPeople(booking) : [identifyPerson(booking, null)]

  return (
    <ScreenLayout
      navigation="back"
      overline={format.formatDate(booking.start_at, 'long')}
      title="Patch tests"
      onRefresh={refreshScreen}
    >
      {warning && (
        <Alert
          tone={item.status === 'failed' ? 'danger' : 'warning'}
          title={warning}
          message="The booking can still go ahead."
        />
      )}
      <QueryBoundary query={testsQuery}>
        {() =>
          people.map((person) => (
            <PersonPatchTestsSection
              key={person.member?.id ?? person.client_id}
              booking={booking}
              person={person}
              title={person.name}
            />
          ))
        }
      </QueryBoundary>
    </ScreenLayout>
  )
}
