import { useBookingQuery } from '@/api/bookings'
import type { Look } from '@/api/generated'
import { useLookEdits } from '@/api/looks'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'
import { diffValues } from '@/offline/patches'

import { LookBoundary } from '../LookBoundary'
import { LookForm } from './LookForm'

type Props = { lookId: string }

export function EditLookScreen({ lookId }: Props) {
  return (
    <LookBoundary lookId={lookId} navigationTitle="Edit look">
      {(look) => <LookEditor look={look} />}
    </LookBoundary>
  )
}

function LookEditor({ look }: { look: Look }) {
  const { updateLook } = useLookEdits()

  return (
    <BookingBoundary query={useBookingQuery(look.booking_id)} navigationTitle="Edit look">
      {(booking) => (
        <LookForm
          title="Edit look"
          booking={booking}
          look={look}
          onSave={(body, initialBody) =>
            updateLook(look, diffValues(initialBody, body, ['products']))
          }
        />
      )}
    </BookingBoundary>
  )
}
