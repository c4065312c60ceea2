import type { Business, Regions } from '@/api/generated'
import { zBusinessCreate, zBusinessUpdate } from '@/api/generated/zod.gen'

import { makeBusiness } from '../../factories'
import { validateBody } from '../collection'
import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'

/** Belongs to another business. */
export const TAKEN_SLUG = 'taken'

const REGIONS: Regions = {
  countries: [
    { code: 'DE', name: 'Germany', currency: 'EUR' },
    { code: 'JP', name: 'Japan', currency: 'JPY' },
    { code: 'US', name: 'United States', currency: 'USD' },
  ],
  currencies: [
    { code: 'EUR', name: 'Euro', exponent: 2 },
    { code: 'JPY', name: 'Japanese Yen', exponent: 0 },
    { code: 'USD', name: 'US Dollar', exponent: 2 },
  ],
  timezones: ['America/New_York', 'Asia/Tokyo', 'Europe/Berlin'],
}

export function getBusiness(api: FakeApi): Business {
  const [business] = api.list('businesses')
  if (!business) throw new HttpError(404, 'business_not_found')
  return business
}

function isPublishable(api: FakeApi): boolean {
  const hasService = api.list('services').some((service) => service.visible)
  return hasService && api.list('availability_windows').length > 0
}

export const businessRoutes: Routes = {
  'GET /regions': () => REGIONS,
  'GET /business': (_request, api) => getBusiness(api),
  'GET /business/slug-availability': ({ query }) => ({
    slug: query.get('slug'),
    available: query.get('slug') !== TAKEN_SLUG,
  }),
  'POST /business': ({ body }, api) => {
    validateBody(zBusinessCreate, body)
    if (api.list('businesses').length > 0) throw new HttpError(409, 'already_exists')
    if (body.slug === TAKEN_SLUG) throw new HttpError(409, 'slug_taken')
    return api.insert('businesses', makeBusiness(body))
  },
  'PATCH /business': ({ body, edit }, api) => {
    validateBody(zBusinessUpdate, body)
    if (body.slug === TAKEN_SLUG) throw new HttpError(409, 'slug_taken')
    if (body.published && !isPublishable(api)) throw new HttpError(422, 'publish_blocked')
    const { id } = getBusiness(api)
    return api.update('businesses', id, api.selectLatestFields(id, body, edit))
  },
}
