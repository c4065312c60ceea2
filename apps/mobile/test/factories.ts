import { buildBooking } from '@/api/bookingChanges'
import { buildClient } from '@/api/clients'
import type { Booking, BookingItem, Business, Client, Service } from '@/api/generated'
import { createRecordFields } from '@/api/records'
import { buildService } from '@/api/services'
import { addDaysToDate, getToday, toInstant } from '@/formatting/time'
import { createId } from '@/offline/ids'

export const TEST_TIME_ZONE = 'America/New_York'

/** The instant of 'HH:MM' in the test business's zone, `dayOffset` days from today. */
export function makeInstant(time: string, dayOffset = 0): string {
  const [hour = 0, minute = 0] = time.split(':').map(Number)
  const date = addDaysToDate(getToday(TEST_TIME_ZONE), dayOffset)
  return toInstant(date, hour * 60 + minute, TEST_TIME_ZONE)
}

export function makeBusiness(overrides: Partial<Business> = {}): Business {
  return {
    ...createRecordFields(),
    owner_id: createId(),
    name: 'Maren Holt Makeup',
    slug: 'maren-holt',
    artist_name: 'Maren Holt',
    tagline: '',
    work_types: [],
    contact_email: null,
    phone: null,
    address: '',
    brand_color: '#6B2737',
    logo_media_id: null,
    logo_url: null,
    country: 'US',
    currency: 'USD',
    currency_exponent: 2,
    timezone: TEST_TIME_ZONE,
    tax_rate_bp: 0,
    cancellation_policy: '',
    deposit_policy: '',
    travel_policy: '',
    policies: '',
    min_notice_h: 24,
    max_ahead_days: 365,
    slot_interval_min: 15,
    change_cutoff_h: 48,
    auto_confirm: false,
    distance_unit: 'mi',
    mileage_rate_cents: 70,
    rebook_interval_weeks: 4,
    min_turnaround_min: 600,
    patch_test_validity_months: 6,
    late_cancellation_fee_percent: 50,
    no_show_fee_percent: 100,
    published: false,
    plan: 'free',
    page_url: 'http://api.test/book/maren-holt',
    ...overrides,
  }
}

export function makeClient(overrides: Partial<Client> = {}): Client {
  return { ...buildClient({ name: 'Dana Reyes' }), ...overrides }
}

export function makeService(overrides: Partial<Service> = {}): Service {
  const values = { name: 'Event makeup', duration_min: 60, price_cents: 10000, sort: 0 }
  return { ...buildService(values), ...overrides }
}

type BookingOverrides = Partial<Omit<Booking, 'client' | 'items'>> & {
  client?: Client
  items?: Partial<BookingItem>[]
}

/** A confirmed one-hour booking, tomorrow at 10:00. Its end follows from `start_at` and `items`. */
export function makeBooking(overrides: BookingOverrides = {}): Booking {
  const { client = makeClient(), items = [{}], party_members, ...fields } = overrides
  const booking = buildBooking(
    {
      client_id: client.id,
      start_at: fields.start_at ?? makeInstant('10:00', 1),
      party_members,
      items: items.map((item) => ({
        name: 'Event makeup',
        duration_min: 60,
        price_cents: 10000,
        ...item,
      })),
    },
    { findClient: () => client, findService: () => undefined },
  )
  return { ...booking, ...fields }
}
