import type {
  Booking,
  BridalSettings,
  Client,
  Inquiry,
  PartyAnswer,
  Timeline,
} from '@/api/generated'
import { buildBooking } from '@/api/bookingChanges'
import { createRecordFields } from '@/api/records'
import { buildTimeline } from '@/api/timelines'
import { createDraft, planBooking, toTimelineValues } from '@/features/timeline/draft'
import { addMinutesToInstant, toInstant } from '@/formatting/time'
import { createId } from '@/offline/ids'

export const TIME_ZONE = 'America/New_York'
export const WEDDING_DATE = '2037-06-13'

const GUEST_NAMES = ['Elena', 'Priya', 'Tess', 'Camille', 'Zuri', 'Noor', 'Imani']

export function makeBridalSettings(overrides: Partial<BridalSettings> = {}): BridalSettings {
  return {
    id: createId(),
    bride_service_id: null,
    party_service_id: null,
    minimum_cents: 0,
    early_start_fee_cents: 0,
    extra_artist_fee_cents: 0,
    deposit_percent: 30,
    balance_due_days: 14,
    setup_min: 15,
    touch_up_min: 15,
    early_start_before_min: 420,
    earliest_arrival_min: 300,
    ...overrides,
  }
}

/** A bride of 75 minutes at 250.00 and guests of 45 minutes at 125.00, ready by 13:00. */
export function makeWedding(client: Client, guestCount = 6): Booking {
  const readyBy = toInstant(WEDDING_DATE, 13 * 60, TIME_ZONE)
  const bride = { id: createId(), name: client.name, role: 'Bride' }
  const guests = GUEST_NAMES.slice(0, guestCount).map((name) => ({ id: createId(), name }))
  const guestItem = { name: 'Party makeup', duration_min: 45, price_cents: 12_500 }
  return buildBooking(
    {
      client_id: client.id,
      kind: 'party',
      start_at: addMinutesToInstant(readyBy, -(15 + 75 + guestCount * 45 + 15)),
      end_at: readyBy,
      party_members: [bride, ...guests],
      items: [
        { name: 'Bridal makeup', duration_min: 75, price_cents: 25_000, party_member_id: bride.id },
        ...guests.map(({ id }) => ({ ...guestItem, party_member_id: id })),
      ],
    },
    { findClient: () => client, findService: () => undefined },
  )
}

/** The one-artist timeline of a booking from `makeWedding`. */
export function makeTimeline(booking: Booking): Timeline {
  const draft = createDraft(booking, makeBridalSettings(), 'Maren', TIME_ZONE)
  const plan = planBooking(booking, draft, TIME_ZONE)
  return buildTimeline({ booking_id: booking.id, ...toTimelineValues(draft, plan) })
}

export function makeInquiry(overrides: Partial<Inquiry> = {}): Inquiry {
  return {
    ...createRecordFields(),
    status: 'open',
    booking_id: null,
    kind: 'wedding',
    name: 'Nina Castell',
    email: 'nina@example.com',
    phone: '',
    date: WEDDING_DATE,
    ready_by_min: 13 * 60,
    headcount: 7,
    venue: 'Hollow Oak Farm',
    message: '',
    ...overrides,
  }
}

export function makePartyAnswer(overrides: Partial<PartyAnswer> = {}): PartyAnswer {
  return {
    ...createRecordFields(),
    booking_id: createId(),
    party_member_id: null,
    name: 'Tess Moreau',
    phone: '',
    allergies: '',
    answer_rows: [],
    ...overrides,
  }
}
