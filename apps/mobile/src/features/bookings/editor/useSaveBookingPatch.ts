import { applyBookingPatch } from '@/api/bookingChanges'
import { getBusyInterval } from '@/api/bookingRules'
import { useBookingEdits, useRelatedRecords } from '@/api/bookings'
import type { Booking, BookingUpdate } from '@/api/generated'
import { useToast } from '@/components'

import { useConflictCheck } from '../conflicts/ConflictProvider'

/** An overlap that was accepted earlier is checked again only if this changes. */
function isClaimChanged(before: Booking, after: Booking): boolean {
  const left = getBusyInterval(before)
  const right = getBusyInterval(after)
  return (
    left.startMs !== right.startMs ||
    left.endMs !== right.endMs ||
    before.hold_rank !== after.hold_rank
  )
}

/** Returns a function that saves a patch, or resolves to false if its conflict is left open. */
export function useSaveBookingPatch() {
  const related = useRelatedRecords()
  const { updateBooking } = useBookingEdits()
  const checkConflicts = useConflictCheck()
  const showToast = useToast()

  return async (booking: Booking, patch: BookingUpdate): Promise<boolean> => {
    const edited = applyBookingPatch(booking, patch, related)
    const resolution = isClaimChanged(booking, edited) ? await checkConflicts(edited) : {}
    if (!resolution) return false
    updateBooking(booking, { ...patch, ...resolution })
    showToast({ message: 'Booking saved' })
    return true
  }
}
