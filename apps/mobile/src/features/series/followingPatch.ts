import type { Booking, BookingUpdate, Series } from '@/api/generated'
import { toItemValues } from '@/features/bookings/editor/bookingFormValues'
import type { Formatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

import { shiftDate } from './recurrence'

type ZoneConverter = Pick<Formatters, 'toWallClock' | 'toInstant'>

/** An edit of one booking of a series: `patch` turns `original` into `edited`. */
export type SeriesEdit = {
  series: Series
  original: Booking
  edited: Booking
  patch: BookingUpdate
}

/** Another client, or a party, concerns that booking alone. */
export function canApplyToFollowing({ edited, patch }: SeriesEdit): boolean {
  return Object.keys(patch).length > 0 && patch.client_id === undefined && edited.kind === 'single'
}

function shiftStart(booking: Booking, edit: SeriesEdit, format: ZoneConverter): string {
  const oldStart = format.toWallClock(edit.original.start_at)
  const newStart = format.toWallClock(edit.edited.start_at)
  const { date } = format.toWallClock(booking.start_at)
  return format.toInstant(
    shiftDate(date, edit.series.frequency, oldStart.date, newStart.date),
    newStart.minuteOfDay,
  )
}

function replaceItems(booking: Booking, edited: Booking) {
  return [
    ...booking.items.map(({ id }) => ({ id, deleted: true })),
    ...edited.items.map((item) => ({ ...toItemValues(item), id: createId() })),
  ]
}

/** The same edit for a later booking. Fields that the edit left alone keep their own values. */
export function buildFollowingPatch(
  booking: Booking,
  edit: SeriesEdit,
  format: ZoneConverter,
): BookingUpdate {
  const { start_at, items, party_members, end_at, kind, ...fields } = edit.patch
  return {
    ...fields,
    ...(start_at && { start_at: shiftStart(booking, edit, format) }),
    ...(items && { items: replaceItems(booking, edit.edited) }),
  }
}
