import { zRateCardCreate } from '@/api/generated/zod.gen'
import { buildRateCard } from '@/api/rateCards'

import { createCollectionRoutes } from '../collection'

export const rateCardRoutes = createCollectionRoutes({
  table: 'rate_cards',
  path: '/rate-cards',
  build: buildRateCard,
  createSchema: zRateCardCreate,
})
