import type { Photo, PhotoCreate, PortfolioItem, PortfolioItemCreate } from '@/api/generated'
import { zPhotoCreate, zPortfolioItemCreate } from '@/api/generated/zod.gen'
import { buildPhoto } from '@/api/photos'
import { buildPortfolioItem } from '@/api/portfolio'

import { createCollectionRoutes } from '../collection'
import type { FakeApi } from '../FakeApi'
import { HttpError, type Routes } from '../routing'

function getPhoto(api: FakeApi, id: string): Photo {
  return api.get('photos', id) as Photo
}

function buildServerPhoto(body: PhotoCreate, api: FakeApi): Photo {
  const booking = body.booking_id ? api.get('bookings', body.booking_id) : null
  return buildPhoto({ ...body, client_id: booking?.client_id ?? body.client_id })
}

function buildServerItem({ id, photo_id, pair_photo_id }: PortfolioItemCreate, api: FakeApi) {
  const pairPhoto = pair_photo_id ? getPhoto(api, pair_photo_id) : null
  return buildPortfolioItem({ photo: getPhoto(api, photo_id), pairPhoto }, id)
}

function checkConsent(item: PortfolioItem & { consent_confirmed?: boolean }, api: FakeApi): void {
  if (!item.public || !item.photo.client_id) return
  const { name, photo_consent } = api.get('clients', item.photo.client_id)
  const details = { client_names: [name] }
  if (photo_consent === false) throw new HttpError(409, 'consent_withdrawn', details)
  if (!photo_consent && !item.consent_confirmed) {
    throw new HttpError(409, 'consent_required', details)
  }
}

export const mediaRoutes: Routes = {
  'POST /media': ({ body }, api) => {
    const id = (body as unknown as { get: (name: string) => string }).get('id')
    if (!api.find('media', id)) api.insert('media', { id })
    return { media_id: id, url: '', content_type: 'image/jpeg', width: 64, height: 48 }
  },
  'GET /media/:id': ({ id }, api) => api.get('media', id),
  'DELETE /media/:id': ({ id }, api) => {
    const photos = api.list('photos').filter((photo) => photo.media_id === id)
    photos.forEach((photo) => api.remove('photos', photo.id))
  },
  ...createCollectionRoutes({
    table: 'photos',
    path: '/photos',
    build: buildServerPhoto,
    createSchema: zPhotoCreate,
    filter: (photo, query) =>
      !query.has('client_id') ||
      [photo.client_id, photo.member_client_id].includes(query.get('client_id')),
  }),
  ...createCollectionRoutes({
    table: 'portfolio_items',
    path: '/portfolio-items',
    build: buildServerItem,
    createSchema: zPortfolioItemCreate,
    validate: checkConsent,
  }),
}
