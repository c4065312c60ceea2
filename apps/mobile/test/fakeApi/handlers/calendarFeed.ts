import type { CalendarFeed } from '@/api/generated'
import { createRecordFields } from '@/api/records'
import { createId } from '@/offline/ids'

import type { FakeApi } from '../FakeApi'
import type { Routes } from '../routing'
import { getBusiness } from './business'

export function getFeed(api: FakeApi): CalendarFeed & { id: string } {
  const { id } = getBusiness(api)
  return (
    api.find('calendar_feeds', id) ??
    api.insert('calendar_feeds', { ...createRecordFields(id), url: null })
  )
}

export function renewFeed(api: FakeApi) {
  return api.update('calendar_feeds', getFeed(api).id, {
    url: `https://brushbook.example/feeds/${createId()}.ics`,
  })
}

export const calendarFeedRoutes: Routes = {
  'GET /calendar-feed': (_request, api) => getFeed(api),
  'POST /calendar-feed/renew': (_request, api) => renewFeed(api),
  'POST /calendar-feed/revoke': (_request, api) =>
    api.update('calendar_feeds', getFeed(api).id, { url: null }),
}
