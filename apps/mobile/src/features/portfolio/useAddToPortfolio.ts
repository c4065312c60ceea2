import { router } from 'expo-router'

import { useBusiness } from '@/api/business'
import type { Photo } from '@/api/generated'
import { usePortfolioEdits, usePortfolioQuery, type ItemPhotos } from '@/api/portfolio'

export const FREE_PORTFOLIO_LIMIT = 50

export function useAddToPortfolio() {
  const { plan } = useBusiness()
  const items = usePortfolioQuery().data ?? []
  const { createItem } = usePortfolioEdits()
  const remainingCount = plan === 'free' ? FREE_PORTFOLIO_LIMIT - items.length : Infinity

  function findItem(photo: Photo) {
    return items.find((item) => [item.photo_id, item.pair_photo_id].includes(photo.id))
  }

  /** Opens the limit screen and returns false when the free plan's portfolio is full. */
  function checkLimit(): boolean {
    if (remainingCount <= 0) router.push('/portfolio/limit')
    return remainingCount > 0
  }

  /** Opens the editor of the item that shows the photo, after creating one if there is none. */
  function addAndEdit(photos: ItemPhotos): void {
    const item = findItem(photos.photo) ?? (checkLimit() ? createItem(photos) : undefined)
    if (item) router.push(`/portfolio/${item.id}/edit`)
  }

  return { remainingCount, findItem, checkLimit, addAndEdit }
}
