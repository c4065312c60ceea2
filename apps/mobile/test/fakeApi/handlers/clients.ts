import { buildClient } from '@/api/clients'
import type { Client, ClientCreate } from '@/api/generated'
import { zClientCreate } from '@/api/generated/zod.gen'

import { createCollectionRoutes } from '../collection'
import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'
import { getBusiness } from './business'

export const FREE_CLIENT_LIMIT = 25

function buildWithinLimit(body: ClientCreate, api: FakeApi): Client {
  const clientCount = api.list('clients').filter((client) => client.archived_at === null).length
  if (getBusiness(api).plan === 'free' && clientCount >= FREE_CLIENT_LIMIT) {
    throw new HttpError(403, 'plan_limit_reached')
  }
  return buildClient(body)
}

export const clientRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'clients',
    path: '/clients',
    build: buildWithinLimit,
    createSchema: zClientCreate,
    filter: (client, query) => (client.archived_at !== null) === (query.get('archived') === 'true'),
    compare: (left, right) => left.name.localeCompare(right.name),
  }),
}
