import { applyBookingPatch, BOOKING_CHILD_KEYS, buildBooking } from '@/api/bookingChanges'
import {
  findConflicts,
  getBusyInterval,
  getTransitionFields,
  getUndoFields,
  isBlockingStatus,
  isOverlapping,
  isTransitionAllowed,
  type BookingStatus,
} from '@/api/bookingRules'
import type { Booking, BookingCreate } from '@/api/generated'
import { zBookingCreate, zBookingUpdate } from '@/api/generated/zod.gen'
import { toEpochMs, toWallClock } from '@/formatting/time'

import { checkChildRows, paginate, selectLatestPatch, validateBody } from '../collection'
import type { FakeApi } from '../FakeApi'
import { createFieldError, HttpError, type Handler, type Routes } from '../routing'
import { getBusiness } from './business'

function getRelatedRecords(api: FakeApi) {
  return {
    findClient: (id: string) => api.get('clients', id),
    findService: (id: string) => api.get('services', id),
  }
}

function embedClient(booking: Booking, api: FakeApi): Booking {
  return { ...booking, client: api.find('clients', booking.client_id) ?? booking.client }
}

function checkNoConflicts(booking: Booking, api: FakeApi): void {
  const conflicts = findConflicts(booking, api.list('bookings')).map((other) => ({
    id: other.id,
    client_name: other.client.name,
    start_at: other.start_at,
    end_at: other.end_at,
    busy_start_at: new Date(getBusyInterval(other).startMs).toISOString(),
    busy_end_at: new Date(getBusyInterval(other).endMs).toISOString(),
  }))
  if (conflicts.length > 0) throw new HttpError(409, 'booking_conflict', { conflicts })
}

function validateBooking(booking: Booking): void {
  checkChildRows([...booking.items, ...booking.party_members], 'name')
  if (toEpochMs(booking.end_at) <= toEpochMs(booking.start_at)) throw createFieldError('items')
}

function matchesQuery(booking: Booking, query: URLSearchParams): boolean {
  const [startAt, endAt] = [query.get('start_at'), query.get('end_at')]
  const range = {
    startMs: startAt ? toEpochMs(startAt) : -Infinity,
    endMs: endAt ? toEpochMs(endAt) : Infinity,
  }
  const startMs = toEpochMs(booking.start_at)
  const interval = startAt && endAt ? getBusyInterval(booking) : { startMs, endMs: startMs + 1 }
  return (
    isOverlapping(interval, range) &&
    (!query.has('in_series') || booking.series_id !== null) &&
    (!query.has('status') || query.getAll('status').includes(booking.status)) &&
    (!query.has('project_id') || query.get('project_id') === booking.project_id) &&
    (!query.has('client_id') || query.get('client_id') === booking.client_id)
  )
}

function isOnInquiryDate({ start_at }: Booking, api: FakeApi): boolean {
  const { date } = toWallClock(start_at, getBusiness(api).timezone)
  return api.list('inquiries').some((inquiry) => inquiry.status === 'open' && inquiry.date === date)
}

function getClaimJson(booking: Booking): string {
  return JSON.stringify([getBusyInterval(booking), booking.hold_rank])
}

function createTransitionHandler(status: BookingStatus): Handler {
  return ({ id, edit }, api) => {
    const booking = api.get('bookings', id)
    if (!isTransitionAllowed(booking.status, status)) {
      throw new HttpError(409, 'invalid_transition', { status: booking.status })
    }
    const fields = getTransitionFields(booking, status, new Date(edit.madeAtMs).toISOString())
    return embedClient(api.update('bookings', id, fields), api)
  }
}

export const bookingRoutes: Routes = {
  'GET /bookings': ({ query }, api) => {
    const bookings = api
      .list('bookings')
      .filter((booking) => matchesQuery(booking, query))
      .filter((booking) => !query.has('on_inquiry_dates') || isOnInquiryDate(booking, api))
      .map((booking) => embedClient(booking, api))
      .sort((left, right) => toEpochMs(left.start_at) - toEpochMs(right.start_at))
    return paginate(query.get('order') === 'desc' ? bookings.reverse() : bookings, query)
  },
  'GET /bookings/:id': ({ id }, api) => embedClient(api.get('bookings', id), api),
  'POST /bookings': ({ body }, api) => {
    validateBody(zBookingCreate, body)
    const booking = buildBooking(body as BookingCreate, getRelatedRecords(api))
    validateBooking(booking)
    if (!body.allow_conflict) checkNoConflicts(booking, api)
    return api.insert('bookings', booking)
  },
  'PATCH /bookings/:id': (request, api) => {
    validateBody(zBookingUpdate, request.body)
    const previous = api.get('bookings', request.id)
    const patch = selectLatestPatch(request, api, BOOKING_CHILD_KEYS)
    const booking = applyBookingPatch(previous, patch, getRelatedRecords(api))
    validateBooking(booking)
    const isClaimChanged = getClaimJson(booking) !== getClaimJson(previous)
    if (isClaimChanged && !request.body.allow_conflict) checkNoConflicts(booking, api)
    return embedClient(api.update('bookings', request.id, booking), api)
  },
  'POST /bookings/:id/confirm': createTransitionHandler('confirmed'),
  'POST /bookings/:id/cancel': createTransitionHandler('cancelled'),
  'POST /bookings/:id/check-in': createTransitionHandler('checked_in'),
  'POST /bookings/:id/check-out': createTransitionHandler('completed'),
  'POST /bookings/:id/no-show': createTransitionHandler('no_show'),
  'POST /bookings/:id/undo': ({ id, body }, api) => {
    const previous = api.get('bookings', id)
    if (previous.status !== body.expected_status || previous.previous_status === null) {
      throw new HttpError(409, 'invalid_transition', { status: previous.status })
    }
    const booking = api.update('bookings', id, getUndoFields(previous))
    if (!isBlockingStatus(previous.status) && !body.allow_conflict) checkNoConflicts(booking, api)
    return embedClient(booking, api)
  },
}
