import { buildApplicationPlan } from '@/api/applicationPlans'
import type { ApplicationPlanCreate, Booking, Look, LookCreate } from '@/api/generated'
import { zApplicationPlanCreate, zLookCreate, zPatchTestCreate } from '@/api/generated/zod.gen'
import { buildLook } from '@/api/looks'
import { buildPatchTest } from '@/api/patchTests'

import { createCollectionRoutes } from '../collection'
import type { Routes } from '../routing'

function matchesClients({ client_id }: { client_id: string }, query: URLSearchParams): boolean {
  return !query.has('client_ids') || query.getAll('client_ids').includes(client_id)
}

export const lookRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'looks',
    path: '/looks',
    build: (body: LookCreate, api) =>
      buildLook(body, api.get('bookings', body.booking_id) as Booking),
    createSchema: zLookCreate,
    childKeys: ['products'],
    filter: (look, query) =>
      matchesClients(look, query) &&
      (!query.has('project_id') || query.get('project_id') === look.project_id),
  }),
  'GET /used-products': (_request, api) => ({
    items: (api.list('looks') as Look[]).flatMap((look) => look.products),
  }),
  ...createCollectionRoutes({
    table: 'patch_tests',
    path: '/patch-tests',
    build: buildPatchTest,
    createSchema: zPatchTestCreate,
    filter: matchesClients,
  }),
  ...createCollectionRoutes({
    table: 'application_plans',
    path: '/application-plans',
    build: (body: ApplicationPlanCreate, api) =>
      buildApplicationPlan(body, (api.get('bookings', body.booking_id) as Booking).client_id),
    createSchema: zApplicationPlanCreate,
    filter: (plan, query) => !query.has('client_id') || query.get('client_id') === plan.client_id,
  }),
}
