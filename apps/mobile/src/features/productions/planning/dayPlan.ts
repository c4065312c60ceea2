import { z } from 'zod'

import { buildBooking, type RelatedRecords } from '@/api/bookingChanges'
import { findConflicts } from '@/api/bookingRules'
import type { Booking, BookingCreate } from '@/api/generated'
import { toExpiryInstant } from '@/features/holds/HoldExpiryField'
import { findFreeRank, HOLD_RANKS } from '@/features/holds/holdRules'
import type { Formatters } from '@/formatting/useFormatters'

import type { DayType } from '../dayPrice'
import { resolveWrap } from '../dayTimes'

const MAX_DATE_COUNT = 60
const MAX_TALENT_COUNT = 50
const MAX_NAME_LENGTH = 200

export type DayPlanValues = {
  client_id: string
  title: string
  rate_card_id: string | null
  dates: string[]
  day_type: DayType
  call_min: number
  wrap_min: number
  status: 'requested' | 'confirmed'
  expiry_date: string | null
  address: string
  /** One name per line. */
  talent: string
}

export type PlannedDay = { body: BookingCreate; conflicts: Booking[] }

function splitNames(text: string): string[] {
  return text
    .split('\n')
    .map((name) => name.trim())
    .filter(Boolean)
}

export const dayPlanSchema = z.object({
  client_id: z.string().min(1, 'Choose a client'),
  title: z.string().trim().min(1, 'Name this job').max(200, 'Use 200 characters or fewer'),
  dates: z
    .array(z.string())
    .min(1, 'Pick at least one date')
    .max(MAX_DATE_COUNT, `Pick up to ${MAX_DATE_COUNT} dates at a time`),
  address: z.string().max(1000, 'Use 1,000 characters or fewer'),
  talent: z
    .string()
    .refine(
      (text) => splitNames(text).length <= MAX_TALENT_COUNT,
      `List up to ${MAX_TALENT_COUNT} people`,
    )
    .refine(
      (text) => splitNames(text).every((name) => name.length <= MAX_NAME_LENGTH),
      'Put one name on each line',
    ),
})

/** The fields that further days take from the project's latest one. */
export function copyDayValues(day: Booking, format: Formatters): Partial<DayPlanValues> {
  return {
    call_min: format.toWallClock(day.start_at).minuteOfDay,
    wrap_min: format.toWallClock(day.end_at).minuteOfDay,
    day_type: day.day_type,
    address: day.address,
    talent: day.party_members.map(({ name }) => name).join('\n'),
  }
}

/** A performer who is on `previousDay` keeps their details, allergies included. */
function buildTalent(text: string, previousDay: Booking | undefined) {
  return splitNames(text).map((name) => {
    const member = previousDay?.party_members.find((other) => other.name === name)
    if (!member) return { name }
    const { role, email, phone, allergies, client_id } = member
    return { name, role, email, phone, allergies, client_id }
  })
}

type PlanContext = {
  /** The bookings on and around the chosen dates. */
  bookings: Booking[]
  previousDay: Booking | undefined
  related: RelatedRecords
  format: Formatters
}

/** A booking for each date, earliest first. A hold takes the best free rank on its date. */
export function planDays(values: DayPlanValues, context: PlanContext): PlannedDay[] {
  const { bookings, previousDay, related, format } = context
  return [...values.dates].sort().map((date) => {
    const start_at = format.toInstant(date, values.call_min)
    const body: BookingCreate = {
      client_id: values.client_id,
      kind: 'production',
      day_type: values.day_type,
      status: values.status,
      start_at,
      end_at: resolveWrap(start_at, values.wrap_min, format.timeZone),
      location_type: 'on_set',
      address: values.address.trim(),
      party_members: buildTalent(values.talent, previousDay),
      notify_client: false,
    }
    if (values.status === 'requested') {
      body.hold_rank = findFreeRank(buildBooking(body, related), bookings) ?? HOLD_RANKS.length
      body.hold_expires_at = toExpiryInstant(values.expiry_date, format)
    }
    return { body, conflicts: findConflicts(buildBooking(body, related), bookings) }
  })
}
