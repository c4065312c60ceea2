import type { Activity } from '@/api/generated'

import { paginate } from '../collection'
import type { FakeApi } from '../FakeApi'
import type { Routes } from '../routing'

function listNewestFirst(api: FakeApi): Activity[] {
  return api
    .list('activities')
    .sort((left, right) => right.created_at.localeCompare(left.created_at))
}

export const activityRoutes: Routes = {
  'GET /activities': ({ query }, api) =>
    paginate(
      listNewestFirst(api).filter((activity) => !query.has('unread') || !activity.is_read),
      query,
    ),
  'POST /activities/:id/read': ({ id }, api) => api.update('activities', id, { is_read: true }),
  'POST /activities/:id/read-up-to': ({ id }, api) => {
    const activities = listNewestFirst(api)
    const startIndex = activities.findIndex((activity) => activity.id === id)
    for (const activity of activities.slice(startIndex)) {
      api.update('activities', activity.id, { is_read: true })
    }
  },
}
