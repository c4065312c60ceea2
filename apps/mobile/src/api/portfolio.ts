import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getPortfolioItem,
  listPortfolioItems,
  updatePortfolioItem,
  type Photo,
  type PortfolioItem,
  type PortfolioItemCreate,
  type PortfolioItemUpdate,
} from './generated'
import { createRecordFields } from './records'

/** `photo` is the finished look; `pairPhoto` is the photo from before. */
export type ItemPhotos = { photo: Photo; pairPhoto?: Photo | null }

const RESOURCE = { resourceType: 'portfolio_items', invalidatedBy: ['photos', 'media', 'clients'] }

function toPhotoIds({ photo, pairPhoto }: ItemPhotos) {
  return { photo_id: photo.id, pair_photo_id: pairPhoto?.id ?? null }
}

function toPhotoFields({ photo, pairPhoto = null }: ItemPhotos) {
  return { photo, pair_photo: pairPhoto, kind: pairPhoto ? 'before_after' : 'look' } as const
}

/** A new private item with the server's defaults. */
export function buildPortfolioItem(photos: ItemPhotos, id?: string): PortfolioItem {
  return {
    caption: '',
    category: '',
    credits: '',
    public: false,
    embargo_date: null,
    // The server puts an item without `sort` first.
    sort: -Date.now(),
    ...toPhotoIds(photos),
    ...toPhotoFields(photos),
    ...createRecordFields(id),
  }
}

export function usePortfolioQuery() {
  return useListQuery({
    ...RESOURCE,
    fetchPage: (page) => listPortfolioItems({ query: page }),
    compare: (left, right) => left.sort - right.sort,
  })
}

export function usePortfolioItemQuery(id: string | undefined) {
  return useRecordQuery({
    ...RESOURCE,
    id,
    fetchRecord: (portfolio_item_id) => getPortfolioItem({ path: { portfolio_item_id } }),
  })
}

export function getItemName(item: PortfolioItem): string {
  return item.caption || (item.pair_photo ? 'Before and after' : 'Untitled look')
}

export function usePortfolioEdits() {
  const edits = useRecordEdits<PortfolioItem, PortfolioItemCreate, PortfolioItemUpdate>(
    RESOURCE.resourceType,
    '/portfolio-items',
  )

  return {
    createItem(photos: ItemPhotos): PortfolioItem {
      const record = buildPortfolioItem(photos)
      edits.create({ body: toPhotoIds(photos), record, label: 'Add a look to the portfolio' })
      return record
    },
    updateItem(item: PortfolioItem, patch: PortfolioItemUpdate) {
      edits.update({ id: item.id, baseRecord: item, patch, label: `Edit ${getItemName(item)}` })
    },
    /** This also makes the item private, since publishing other photos needs its own consent. */
    replacePhotos(item: PortfolioItem, photos: ItemPhotos) {
      edits.update({
        id: item.id,
        patch: { ...toPhotoIds(photos), public: false },
        fields: toPhotoFields(photos),
        label: `Change the photos of ${getItemName(item)}`,
      })
    },
    deleteItem(item: PortfolioItem) {
      edits.remove({ id: item.id, label: `Delete ${getItemName(item)}` })
    },
    /** `items` is the whole portfolio in its new order. */
    reorderItems(items: PortfolioItem[]) {
      items.forEach((item, sort) => {
        if (item.sort === sort) return
        edits.update({ id: item.id, patch: { sort }, label: `Reorder ${getItemName(item)}` })
      })
    },
  }
}

/** Needs a connection, since the server holds the current state of the client's consent. */
export function usePublishPortfolioItem() {
  return useOnlineAction({
    run: ({ id, isConsentConfirmed }: { id: string; isConsentConfirmed: boolean }, headers) =>
      updatePortfolioItem({
        path: { portfolio_item_id: id },
        body: { public: true, consent_confirmed: isConsentConfirmed },
        headers,
      }),
    invalidates: [RESOURCE.resourceType],
    getRecordIds: ({ id }) => [id],
  })
}
