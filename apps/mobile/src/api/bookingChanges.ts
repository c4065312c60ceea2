import { addMinutesToInstant, getMinutesBetween } from '@/formatting/time'
import { createId } from '@/offline/ids'
import { applyPatch } from '@/offline/patches'

import { getAllergyAlert } from './clients'
import type {
  Booking,
  BookingCreate,
  BookingItem,
  BookingItemChange,
  BookingUpdate,
  Client,
  PartyMember,
  Service,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

export const BOOKING_CHILD_KEYS = ['items', 'party_members'] as const

export type RelatedRecords = {
  findClient: (id: string) => Client | undefined
  findService: (id: string) => Service | undefined
}

const UNKNOWN_CLIENT = { id: '', name: 'Client', email: null, phone: null, allergies: '' }

const ITEM_DEFAULTS: Omit<BookingItem, 'id' | 'sort'> = {
  service_id: null,
  party_member_id: null,
  party_member_name: null,
  name: '',
  duration_min: 0,
  buffer_min: 0,
  price_cents: null,
}

export const PARTY_MEMBER_DEFAULTS: Omit<PartyMember, 'id' | 'sort'> = {
  name: '',
  role: '',
  email: null,
  phone: null,
  allergies: '',
  client_id: null,
  ready_by_min: null,
  finished_at: null,
}

/** Gives each new child row its id, so that the device and the server agree on it. */
export function assignChildIds<Values extends BookingUpdate>(values: Values): Values {
  const assignId = <Row extends { id?: string }>(row: Row) => ({ ...row, id: row.id ?? createId() })
  return omitUndefined({
    ...values,
    items: values.items?.map(assignId),
    party_members: values.party_members?.map(assignId),
  })
}

function addRowDefaults(rows: { id: string; sort: number }[], changes: object[], defaults: object) {
  const nextSort = Math.max(-1, ...rows.map((row) => row.sort)) + 1
  return changes.map((change: { id?: string }, index) =>
    rows.some((row) => row.id === change.id)
      ? omitUndefined(change)
      : { ...defaults, sort: nextSort + index, ...omitUndefined(change) },
  )
}

function addServiceValues(change: BookingItemChange, related: RelatedRecords): BookingItemChange {
  const service = change.service_id ? related.findService(change.service_id) : undefined
  if (!service) return change
  const { name, duration_min, buffer_min } = service
  const price_cents = service.price_type === 'fixed' ? service.price_cents : null
  return { name, duration_min, buffer_min, price_cents, ...omitUndefined(change) }
}

/** A removed party member's items go too, and the others take their member's name. */
function linkItemsToMembers({ items, party_members }: Booking): BookingItem[] {
  return items.flatMap((item) => {
    if (item.party_member_id === null) return [item]
    const member = party_members.find(({ id }) => id === item.party_member_id)
    return member ? [{ ...item, party_member_name: member.name }] : []
  })
}

function deriveSchedule(booking: Booking, endAt: BookingUpdate['end_at']) {
  let customDurationMin = booking.custom_duration_min
  if (endAt !== undefined)
    customDurationMin = endAt ? getMinutesBetween(booking.start_at, endAt) : null
  if (booking.kind === 'single') customDurationMin = null

  const itemDurationMin = booking.items.reduce((sum, item) => sum + item.duration_min, 0)
  return {
    custom_duration_min: customDurationMin,
    end_at: addMinutesToInstant(booking.start_at, customDurationMin ?? itemDurationMin),
    buffer_min: booking.items.at(-1)?.buffer_min ?? 0,
  }
}

/** The booking as it will be after `patch`, with the fields that the server derives. */
export function applyBookingPatch(booking: Booking, patch: BookingUpdate, related: RelatedRecords) {
  const { end_at, ...values } = assignChildIds({
    ...patch,
    allow_conflict: undefined,
    notify_client: undefined,
  })
  const itemChanges = (values.items ?? []).map((change) => addServiceValues(change, related))
  const memberChanges = values.party_members ?? []
  const patched = applyPatch(
    booking,
    {
      ...values,
      items: addRowDefaults(booking.items, itemChanges, ITEM_DEFAULTS),
      party_members: addRowDefaults(booking.party_members, memberChanges, PARTY_MEMBER_DEFAULTS),
    },
    BOOKING_CHILD_KEYS,
  )
  patched.items = linkItemsToMembers(patched)
  if (patched.client_id !== patched.client.id) {
    const client = related.findClient(patched.client_id)
    patched.client = client
      ? { ...client, allergies: getAllergyAlert(client) }
      : { ...UNKNOWN_CLIENT, id: patched.client_id }
  }
  return { ...patched, ...deriveSchedule(patched, end_at) }
}

/** A new booking with the server's defaults. */
export function buildBooking(values: BookingCreate, related: RelatedRecords): Booking {
  const emptyBooking: Booking = {
    ...createRecordFields(values.id),
    client_id: values.client_id,
    client: UNKNOWN_CLIENT,
    project_id: null,
    title: '',
    kind: 'single',
    source: 'app',
    status: 'confirmed',
    previous_status: null,
    deposit_cents: 0,
    submitted_phone: '',
    client_message: '',
    accepted_policies: '',
    start_at: values.start_at,
    end_at: values.start_at,
    custom_duration_min: null,
    buffer_min: 0,
    travel_before_min: 0,
    travel_after_min: 0,
    travel_zone_id: null,
    travel_fee_cents: 0,
    access_notes: '',
    series_id: null,
    is_fee_waived: false,
    checkout_expires_at: null,
    cancelled_at: null,
    hold_rank: null,
    hold_expires_at: null,
    challenge_deadline_at: null,
    mailed_deadline_at: null,
    day_type: 'shoot',
    actual_call_at: null,
    actual_wrap_at: null,
    meal_break_min: null,
    location_type: 'studio',
    address: '',
    notes: '',
    checked_in_at: null,
    checked_out_at: null,
    items: [],
    party_members: [],
  }
  return applyBookingPatch(emptyBooking, values, related)
}
