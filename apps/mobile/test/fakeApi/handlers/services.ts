import type { Service, ServiceCreate } from '@/api/generated'
import { zServiceCreate } from '@/api/generated/zod.gen'
import { buildService } from '@/api/services'

import { createCollectionRoutes } from '../collection'
import { createFieldError } from '../routing'

function validatePricing({ price_type, price_cents, deposit_type, deposit_value }: Service): void {
  if (price_type === 'fixed' && price_cents === null) throw createFieldError('price_cents')
  if (deposit_type === 'percent' && (deposit_value < 1 || deposit_value > 100)) {
    throw createFieldError('deposit_value')
  }
}

export const serviceRoutes = createCollectionRoutes({
  table: 'services',
  path: '/services',
  build: (body: ServiceCreate, api) => buildService({ sort: api.list('services').length, ...body }),
  createSchema: zServiceCreate,
  compare: (left, right) => left.sort - right.sort,
  validate: validatePricing,
})
