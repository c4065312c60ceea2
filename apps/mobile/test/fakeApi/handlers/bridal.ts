import type { Inquiry, PartyAnswer } from '@/api/generated'
import { zTimelineCreate } from '@/api/generated/zod.gen'
import { buildTimeline } from '@/api/timelines'

import { makeBridalSettings, makeInquiry, makePartyAnswer } from '../../bridalFactories'
import { createCollectionRoutes } from '../collection'
import type { FakeApi } from '../FakeApi'
import type { Routes } from '../routing'

function isOfQueriedBooking(record: { booking_id: string }, query: URLSearchParams): boolean {
  return !query.has('booking_id') || query.get('booking_id') === record.booking_id
}

function getSettings(api: FakeApi) {
  return api.list('bridal_settings')[0] ?? api.insert('bridal_settings', makeBridalSettings())
}

export const bridalRoutes: Routes = {
  'GET /bridal-settings': (_, api) => getSettings(api),
  'PATCH /bridal-settings': ({ body }, api) =>
    api.update('bridal_settings', getSettings(api).id, body),

  ...createCollectionRoutes({
    table: 'timelines',
    path: '/timelines',
    build: buildTimeline,
    createSchema: zTimelineCreate,
    filter: isOfQueriedBooking,
  }),
  'POST /timelines/:id/share': ({ id }, api) =>
    api.update('timelines', id, { public_url: `https://brushbook.example/timeline/${id}` }),

  ...createCollectionRoutes<PartyAnswer, Partial<PartyAnswer>>({
    table: 'party_answers',
    path: '/party-answers',
    build: makePartyAnswer,
    filter: isOfQueriedBooking,
  }),

  ...createCollectionRoutes<Inquiry, Partial<Inquiry>>({
    table: 'inquiries',
    path: '/inquiries',
    build: makeInquiry,
    filter: (inquiry, query) => !query.has('status') || query.get('status') === inquiry.status,
  }),
  'POST /inquiries/:id/accept': ({ id, body }, api) =>
    api.update('inquiries', id, { ...body, status: 'booked' }),
  'POST /inquiries/:id/decline': ({ id }, api) =>
    api.update('inquiries', id, { status: 'declined' }),
}
