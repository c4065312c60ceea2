import { z } from 'zod'

import type { Booking, BookingCreate, BookingItem, Service } from '@/api/generated'
import { addMinutesToInstant } from '@/formatting/time'
import type { Formatters } from '@/formatting/useFormatters'
import { createId } from '@/offline/ids'

export const MAX_MINUTES = 1440
export const MAX_ITEM_COUNT = 200
const MAX_FEE_CENTS = 1e12

export type ItemValues = Omit<BookingItem, 'sort' | 'party_member_name'>
export type MemberValues = { id: string; name: string }

export type BookingFormValues = Pick<
  Booking,
  'kind' | 'status' | 'location_type' | 'address' | 'notes' | 'custom_duration_min'
> &
  Pick<Booking, 'project_id' | 'title' | 'travel_before_min' | 'travel_after_min'> &
  Pick<Booking, 'travel_zone_id' | 'access_notes'> & {
    client_id: string
    travel_fee_cents: number | null
    /** While `date` or `start_min` is null, the form uses the suggested free time. */
    date: string | null
    start_min: number | null
    items: ItemValues[]
    party_members: MemberValues[]
  }

export const EMPTY_FORM_VALUES: BookingFormValues = {
  client_id: '',
  project_id: null,
  title: '',
  kind: 'single',
  status: 'confirmed',
  date: null,
  start_min: null,
  custom_duration_min: null,
  location_type: 'studio',
  address: '',
  travel_before_min: 0,
  travel_after_min: 0,
  travel_zone_id: null,
  travel_fee_cents: null,
  access_notes: '',
  notes: '',
  items: [],
  party_members: [],
}

function createNameSchema(message: string) {
  return z.string().trim().min(1, message).max(200, 'Use 200 characters or fewer')
}

function createMinutesSchema(minimum: number) {
  const message = `Enter ${minimum} to ${MAX_MINUTES} minutes`
  return z.number(message).min(minimum, message).max(MAX_MINUTES, message)
}

export const itemSchema = z.object({
  name: createNameSchema('Name this service'),
  duration_min: createMinutesSchema(1),
  buffer_min: createMinutesSchema(0),
})

const bookingSchema = z.object({
  client_id: z.string().min(1, 'Choose a client'),
  title: z.string().max(200, 'Use 200 characters or fewer'),
  address: z.string().max(1000, 'Use 1,000 characters or fewer'),
  notes: z.string().max(20_000, 'Use 20,000 characters or fewer'),
  access_notes: z.string().max(20_000, 'Use 20,000 characters or fewer'),
  travel_fee_cents: z.number().max(MAX_FEE_CENTS, 'That is too large').nullable(),
  party_members: z.array(z.object({ name: createNameSchema('Enter a name') })),
  items: z.array(z.unknown()).max(MAX_ITEM_COUNT, `Use ${MAX_ITEM_COUNT} services or fewer`),
  duration_min: z.number().positive('Add a service'),
})

/** Validates what would be saved. */
export const bookingFormSchema = z.preprocess(
  (values: BookingFormValues) => ({
    ...dropUnusedValues(values),
    duration_min: getDurationMin(values),
  }),
  bookingSchema,
)

/** A single booking has no party and no end time of its own. The form keeps both until saved. */
function dropUnusedValues(values: BookingFormValues): BookingFormValues {
  if (values.kind !== 'single') return values
  return {
    ...values,
    custom_duration_min: null,
    party_members: [],
    items: values.items.filter((item) => item.party_member_id === null),
  }
}

function getDurationMin(values: BookingFormValues): number {
  const { custom_duration_min, items } = dropUnusedValues(values)
  return custom_duration_min ?? items.reduce((sum, item) => sum + item.duration_min, 0)
}

/** Without `service`, returns a blank one-off item. */
export function createItem(service: Service | null, memberId: string | null = null): ItemValues {
  return {
    id: createId(),
    party_member_id: memberId,
    service_id: service?.id ?? null,
    name: service?.name ?? '',
    duration_min: service?.duration_min ?? 60,
    buffer_min: service?.buffer_min ?? 0,
    price_cents: service?.price_type === 'fixed' ? service.price_cents : null,
  }
}

export function toItemValues({ sort, party_member_name, ...item }: BookingItem): ItemValues {
  return item
}

export function toFormValues(booking: Booking, format: Formatters): BookingFormValues {
  const { date, minuteOfDay } = format.toWallClock(booking.start_at)
  return {
    client_id: booking.client_id,
    project_id: booking.project_id,
    title: booking.title,
    kind: booking.kind,
    status: booking.status,
    date,
    start_min: minuteOfDay,
    custom_duration_min: booking.custom_duration_min,
    location_type: booking.location_type,
    address: booking.address,
    travel_before_min: booking.travel_before_min,
    travel_after_min: booking.travel_after_min,
    travel_zone_id: booking.travel_zone_id,
    travel_fee_cents: booking.travel_fee_cents || null,
    access_notes: booking.access_notes,
    notes: booking.notes,
    items: booking.items.map(toItemValues),
    party_members: booking.party_members.map(({ id, name }) => ({ id, name })),
  }
}

export function toBookingBody(values: BookingFormValues, startAt: string) {
  const { date, start_min, custom_duration_min, ...fields } = dropUnusedValues(values)
  return {
    ...fields,
    start_at: startAt,
    travel_fee_cents: fields.travel_fee_cents ?? 0,
    end_at: custom_duration_min === null ? null : addMinutesToInstant(startAt, custom_duration_min),
    party_members: fields.party_members.map((member) => ({ ...member, name: member.name.trim() })),
  } satisfies BookingCreate
}
