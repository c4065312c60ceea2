import type { SeriesCreate } from '@/api/generated'
import { zSeriesCreate, zSeriesNotice } from '@/api/generated/zod.gen'
import { buildSeries } from '@/api/series'

import { createCollectionRoutes, validateBody } from '../collection'
import type { Routes } from '../routing'

export const seriesRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'series',
    path: '/series',
    build: (body: SeriesCreate) => buildSeries(body),
    createSchema: zSeriesCreate,
  }),
  'POST /series/:id/notify': ({ id, body }, api) => {
    validateBody(zSeriesNotice, body)
    return api.get('series', id)
  },
}
