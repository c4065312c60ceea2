import { buildClient } from '@/api/clients'
import type { Client, ClientCreate } from '@/api/generated'
import { zClientCreate } from '@/api/generated/zod.gen'

import { createCollectionRoutes, paginate } from '../collection'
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

function listBookings(api: FakeApi, clientId: string) {
  return api.list('bookings').filter((booking) => booking.client_id === clientId)
}

function listClients(api: FakeApi, query: URLSearchParams) {
  return api
    .list('clients')
    .filter((client) => (client.archived_at !== null) === (query.get('archived') === 'true'))
    .sort((left, right) => left.name.localeCompare(right.name))
}

export const clientRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'clients',
    path: '/clients',
    build: buildWithinLimit,
    createSchema: zClientCreate,
  }),
  'GET /clients': ({ query }, api) => ({
    ...paginate(listClients(api, query), query),
    as_of: new Date(api.getNowMs()).toISOString(),
  }),
  'GET /clients/changes': ({ query }, api) => {
    const clients = listClients(api, query)
    return {
      as_of: new Date(api.getNowMs()).toISOString(),
      // The fake keeps no `updated_at` and no tombstones, so every client counts as changed, and a
      // removal shows only in `total_count`.
      items: clients,
      removed_ids: [],
      total_count: clients.length,
      has_more: false,
    }
  },
  'POST /clients/:id/archive': ({ id }, api) =>
    api.update('clients', id, { archived_at: new Date().toISOString() }),
  'POST /clients/:id/restore': ({ id }, api) => api.update('clients', id, { archived_at: null }),
  'POST /clients/:id/dismiss-duplicate': ({ id }, api) =>
    api.update('clients', id, { possible_duplicate_of_id: null, is_duplicate_dismissed: true }),
  'GET /clients/:id/deletion-preview': ({ id }, api) => ({
    is_archived_instead: false,
    record_counts: { bookings: listBookings(api, id).length },
  }),
  'POST /clients/:id/merge': ({ id, body }, api) => {
    const duplicateId = String(body.duplicate_id)
    for (const booking of listBookings(api, duplicateId)) {
      api.update('bookings', booking.id, { client_id: id })
    }
    api.remove('clients', duplicateId)
    return api.get('clients', id)
  },
}
