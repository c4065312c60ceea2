import { getUndoFields, isBlockingStatus, type BookingAction } from '@/api/bookingRules'
import { useBookingEdits } from '@/api/bookings'
import type { Booking } from '@/api/generated'
import { useConfirm, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useFindRecord } from '@/offline/useRecordEdits'

import { STATUS_LABELS } from './bookingText'
import { useConflictCheck } from './conflicts/ConflictProvider'

/** Changes a booking's status and offers to undo the change in a toast. */
export function useBookingTransitions() {
  const edits = useBookingEdits()
  const findBooking = useFindRecord<Booking>('bookings')
  const checkConflicts = useConflictCheck()
  const confirm = useConfirm()
  const showToast = useToast()
  const format = useFormatters()

  async function undoLastTransition({ id }: Booking) {
    const booking = findBooking(id)
    if (!booking?.previous_status) return
    const restored = { ...booking, ...getUndoFields(booking) }
    const resolution = isBlockingStatus(booking.status) ? {} : await checkConflicts(restored)
    if (!resolution) return

    const { allow_conflict, ...movedTimes } = resolution
    edits.updateBooking(booking, movedTimes)
    edits.undoTransition(booking, { allowConflict: allow_conflict })
    showToast({ message: `Back to ${STATUS_LABELS[restored.status].toLowerCase()}` })
  }

  function runTransition(booking: Booking, action: BookingAction, message: string) {
    edits.transitionBooking(booking, action)
    const undo = { label: 'Undo', onPress: () => void undoLastTransition(booking) }
    showToast({ message, action: undo })
  }

  /** Asks first, because an undo cannot recall the mail to the client. */
  async function cancelBooking(booking: Booking) {
    const { client, start_at } = booking
    const isRequest = booking.status === 'requested'
    const mailNote = client.email ? ` ${client.name} will get an email.` : ''
    const isConfirmed = await confirm({
      title: isRequest ? 'Decline this request?' : 'Cancel this booking?',
      message: `This frees up ${format.formatDateTime(start_at)}.${mailNote}`,
      confirmLabel: isRequest ? 'Decline request' : 'Cancel booking',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    runTransition(booking, 'cancel', isRequest ? 'Request declined' : 'Booking cancelled')
  }

  return {
    confirmBooking: (booking: Booking) => runTransition(booking, 'confirm', 'Booking confirmed'),
    checkIn: (booking: Booking) =>
      runTransition(booking, 'check-in', `${booking.client.name} is checked in`),
    checkOut: (booking: Booking) =>
      runTransition(booking, 'check-out', `${booking.client.name} is checked out`),
    markNoShow: (booking: Booking) => runTransition(booking, 'no-show', 'Marked as a no-show'),
    cancelBooking,
    undoLastTransition,
  }
}
