import { buildAvailabilityWindow } from '@/api/availabilityWindows'
import { buildBlockedDate } from '@/api/blockedDates'
import type { BookingStatus } from '@/api/bookingRules'

import slotVectors from '../../../../vectors/slots.json'
import { makeBooking, makeBusiness } from '../factories'
import { FakeApi } from './FakeApi'
import { listOpenSlots } from './slots'

test.each(slotVectors)('$name', (vector) => {
  const { timezone, slot_interval_min, min_notice_h, max_ahead_days, services } = vector
  const api = new FakeApi()
  api.getNowMs = () => Date.parse(vector.now)
  api.insert(
    'businesses',
    makeBusiness({ timezone, slot_interval_min, min_notice_h, max_ahead_days }),
  )
  for (const window of vector.windows) {
    api.insert('availability_windows', buildAvailabilityWindow(window))
  }
  for (const date of vector.blocked_dates) api.insert('blocked_dates', buildBlockedDate({ date }))
  for (const { duration_min, buffer_min, status, ...fields } of vector.bookings) {
    const items = [{ duration_min, buffer_min }]
    api.insert('bookings', makeBooking({ ...fields, items, status: status as BookingStatus }))
  }
  const durationMin = services.reduce((sum, service) => sum + service.duration_min, 0)

  const slots = listOpenSlots(api, vector.date, durationMin + (services.at(-1)?.buffer_min ?? 0))

  expect(slots.map(Date.parse)).toEqual(vector.expected_slots.map(Date.parse))
})
