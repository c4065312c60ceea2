import type { Project } from '@/api/generated'
import { searchCachedRecords } from '@/features/search/cacheSearch'

import type { Routes } from '../routing'

export const searchRoutes: Routes = {
  'GET /search': ({ query }, api) => {
    const records = {
      clients: api.list('clients'),
      projects: api.list('projects') as Project[],
      bookings: api.list('bookings'),
    }
    return { items: searchCachedRecords(records, query.get('q') ?? ''), next_cursor: null }
  },
}
