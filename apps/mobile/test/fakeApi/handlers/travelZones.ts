import type { TravelZoneCreate } from '@/api/generated'
import { zTravelZoneCreate } from '@/api/generated/zod.gen'
import { buildTravelZone } from '@/api/travelZones'

import { createCollectionRoutes } from '../collection'

export const travelZoneRoutes = createCollectionRoutes({
  table: 'travel_zones',
  path: '/travel-zones',
  build: (body: TravelZoneCreate) => buildTravelZone(body),
  createSchema: zTravelZoneCreate,
})
