import { addDaysToDate, toEpochMs, toInstant } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'
import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useFindRecord, useRecordEdits } from '@/offline/useRecordEdits'

import {
  applyBookingPatch,
  assignChildIds,
  BOOKING_CHILD_KEYS,
  buildBooking,
  type RelatedRecords,
} from './bookingChanges'
import {
  getBusyInterval,
  getTransitionFields,
  getUndoFields,
  isOverlapping,
  STATUS_BY_ACTION,
  type BookingAction,
  type BookingStatus,
} from './bookingRules'
import {
  getBooking,
  listBookings,
  type Booking,
  type BookingCreate,
  type BookingNotice,
  type BookingUpdate,
  type Client,
  type Service,
} from './generated'

export const BOOKING_RESOURCE = {
  resourceType: 'bookings',
  embeds: { client: 'clients' },
}

const ACTION_LABELS: Record<BookingAction, string> = {
  confirm: 'Confirm booking for',
  cancel: 'Cancel booking for',
  'check-in': 'Check in',
  'check-out': 'Check out',
  'no-show': 'Record no-show for',
}

export function compareStartTimes(left: Booking, right: Booking): number {
  return toEpochMs(left.start_at) - toEpochMs(right.start_at)
}

/** Bookings of any status whose busy time touches the business's dates, both inclusive. */
export function useBookingsInRangeQuery(
  startDate: string,
  endDate: string,
  { enabled = true } = {},
) {
  const { timeZone } = useFormatters()
  const params = {
    start_at: toInstant(startDate, 0, timeZone),
    end_at: toInstant(addDaysToDate(endDate, 1), 0, timeZone),
  }
  const range = { startMs: toEpochMs(params.start_at), endMs: toEpochMs(params.end_at) }
  return useListQuery({
    ...BOOKING_RESOURCE,
    params,
    fetchPage: (page) => listBookings({ query: { ...params, ...page } }),
    filter: (booking) => isOverlapping(getBusyInterval(booking), range),
    compare: compareStartTimes,
    enabled,
  })
}

export function useBookingsByStatusQuery(status: BookingStatus) {
  return useListQuery({
    ...BOOKING_RESOURCE,
    params: { status },
    fetchPage: (page) => listBookings({ query: { status: [status], ...page } }),
    filter: (booking) => booking.status === status,
    compare: compareStartTimes,
  })
}

/** Bookings of any status on the dates that open inquiries ask about. */
export function useInquiryDateBookingsQuery() {
  const params = { on_inquiry_dates: true }
  return useListQuery({
    ...BOOKING_RESOURCE,
    params,
    fetchPage: (page) => listBookings({ query: { ...params, ...page } }),
    invalidatedBy: ['inquiries'],
  })
}

/** Newest first. */
export function useClientBookingsQuery(clientId: string | undefined) {
  return useListQuery({
    ...BOOKING_RESOURCE,
    params: { client_id: clientId },
    fetchPage: (page) => listBookings({ query: { client_id: clientId, ...page } }),
    filter: (booking) => booking.client_id === clientId,
    compare: (left, right) => compareStartTimes(right, left),
    enabled: Boolean(clientId),
  })
}

export function useBookingQuery(id: string | undefined) {
  return useRecordQuery({
    ...BOOKING_RESOURCE,
    id,
    fetchRecord: (booking_id) => getBooking({ path: { booking_id } }),
  })
}

/** For `buildBooking` and `applyBookingPatch`, which preview a booking before it is saved. */
export function useRelatedRecords(): RelatedRecords {
  return {
    findClient: useFindRecord<Client>('clients'),
    findService: useFindRecord<Service>('services'),
  }
}

export function useBookingEdits() {
  const related = useRelatedRecords()
  const findBooking = useFindRecord<Booking>('bookings')
  const edits = useRecordEdits<Booking, BookingCreate, BookingUpdate>(
    'bookings',
    '/bookings',
    BOOKING_CHILD_KEYS,
  )
  // A callback such as a toast's Undo may hold the booking as it was some edits ago.
  const getLatest = (booking: Booking) => findBooking(booking.id) ?? booking

  return {
    createBooking(values: BookingCreate): string {
      const body = assignChildIds(values)
      const record = buildBooking(body, related)
      edits.create({ body, record, label: `Book ${record.client.name}` })
      return record.id
    },

    updateBooking(booking: Booking, values: BookingUpdate) {
      const baseRecord = getLatest(booking)
      const patch = assignChildIds(values)
      const edited = applyBookingPatch(baseRecord, patch, related)
      edits.update({
        id: booking.id,
        baseRecord,
        patch,
        fields: { ...diffValues(baseRecord, edited, BOOKING_CHILD_KEYS), end_at: edited.end_at },
        label: `Edit booking for ${edited.client.name}`,
      })
    },

    transitionBooking(booking: Booking, action: BookingAction, body?: BookingNotice) {
      const now = new Date().toISOString()
      edits.runAction({
        id: booking.id,
        action,
        body,
        fields: getTransitionFields(getLatest(booking), STATUS_BY_ACTION[action], now),
        label: `${ACTION_LABELS[action]} ${booking.client.name}`,
      })
    },

    /** Reverts the booking's last transition. */
    undoTransition(booking: Booking, { allowConflict = false } = {}) {
      const latest = getLatest(booking)
      edits.runAction({
        id: booking.id,
        action: 'undo',
        body: { expected_status: latest.status, allow_conflict: allowConflict },
        fields: getUndoFields(latest),
        label: `Undo status change for ${booking.client.name}`,
      })
    },
  }
}
