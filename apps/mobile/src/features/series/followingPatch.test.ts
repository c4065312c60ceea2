import { buildSeries } from '@/api/series'
import { toInstant, toWallClock, type Instant } from '@/formatting/time'
import { makeBooking, TEST_TIME_ZONE } from '@test/factories'

import { buildFollowingPatch } from './followingPatch'

const format = {
  toWallClock: (instant: Instant) => toWallClock(instant, TEST_TIME_ZONE),
  toInstant: (date: string, minuteOfDay: number) => toInstant(date, minuteOfDay, TEST_TIME_ZONE),
}
const original = makeBooking({ start_at: '2027-10-30T10:00:00-04:00' })
const following = makeBooking({ start_at: '2027-11-13T10:00:00-05:00' })
const series = buildSeries({ client_id: original.client_id, interval: 2 })

test('a following booking takes the new weekday and wall-clock time across DST', () => {
  const patch = { start_at: '2027-10-29T14:00:00-04:00' }
  const edit = { series, original, edited: { ...original, ...patch }, patch }

  expect(buildFollowingPatch(following, edit, format)).toEqual({
    start_at: '2027-11-12T19:00:00.000Z',
  })
})

test('changed services replace those of a following booking', () => {
  const edited = makeBooking({ items: [{ name: 'Lashes' }] })
  const edit = { series, original, edited, patch: { items: edited.items } }

  expect(buildFollowingPatch(following, edit, format).items).toMatchObject([
    { id: following.items[0]?.id, deleted: true },
    { name: 'Lashes' },
  ])
})
