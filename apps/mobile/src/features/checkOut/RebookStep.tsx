import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { Button, ListCard, SectionHeader } from '@/components'
import { BookingRow } from '@/features/bookings/BookingRow'
import { RebookForm } from '@/features/series/RebookForm'

import { useNextBooking } from './checkOutSteps'

type Props = { booking: Booking }

export function RebookStep({ booking }: Props) {
  const nextBooking = useNextBooking(booking)
  const [isAddingAnother, setIsAddingAnother] = useState(false)

  return (
    <>
      <SectionHeader title={nextBooking ? 'Next visit' : 'Book the next visit'} />
      {nextBooking && (
        <ListCard>
          <BookingRow booking={nextBooking} showDate />
        </ListCard>
      )}
      {nextBooking && !isAddingAnother ? (
        <Button
          variant="tonal"
          size="small"
          icon="add"
          label="Book another"
          onPress={() => setIsAddingAnother(true)}
        />
      ) : (
        <RebookForm booking={booking} onBooked={() => setIsAddingAnother(false)} />
      )}
    </>
  )
}
