import { router } from 'expo-router'
import { useState } from 'react'

import type { Photo, PortfolioItem } from '@/api/generated'
import { usePortfolioEdits, usePortfolioQuery } from '@/api/portfolio'
import {
  ChipTabs,
  EmptyState,
  IconButton,
  QueryBoundary,
  ScreenLayout,
  Skeleton,
  Text,
  useToast,
  type Option,
} from '@/components'
import { ImageGrid } from '@/features/photos/ImageGrid'

import { PortfolioGrid } from './PortfolioGrid'
import { PortfolioPhotoSheet } from './PortfolioPhotoSheet'
import { FREE_PORTFOLIO_LIMIT, useAddToPortfolio } from './useAddToPortfolio'

type Filter = 'all' | 'public' | 'private'

const SKELETON_TILE_COUNT = 9

function filterItems(items: PortfolioItem[], filter: Filter): PortfolioItem[] {
  return items.filter((item) => filter === 'all' || item.public === (filter === 'public'))
}

function listFilterOptions(items: PortfolioItem[]): Option<Filter>[] {
  return [
    { value: 'all', label: `All · ${items.length}` },
    { value: 'public', label: `Public · ${filterItems(items, 'public').length}`, icon: 'eye' },
    {
      value: 'private',
      label: `Private · ${filterItems(items, 'private').length}`,
      icon: 'lock-closed',
    },
  ]
}

function GridSkeleton() {
  return (
    <ImageGrid>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width="100%" height={112} radius={16} />
      ))}
    </ImageGrid>
  )
}

export function PortfolioScreen() {
  const portfolioQuery = usePortfolioQuery()
  const { createItem } = usePortfolioEdits()
  const { remainingCount, checkLimit, addAndEdit } = useAddToPortfolio()
  const showToast = useToast()
  const [filter, setFilter] = useState<Filter>('all')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const openSheet = () => setIsSheetVisible(checkLimit())

  function addPhotos(photos: Photo[]) {
    const [firstPhoto, ...otherPhotos] = photos
    if (!firstPhoto) return
    setFilter('all')
    if (otherPhotos.length === 0) {
      addAndEdit({ photo: firstPhoto })
    } else {
      // Each new item goes first, so the reverse order keeps the order of picking.
      for (const photo of [...photos].reverse()) createItem({ photo })
      showToast({ message: `${photos.length} looks added as private` })
    }
  }

  return (
    <ScreenLayout
      title="Portfolio"
      navigation="back"
      body="fixed"
      actions={
        <>
          {(portfolioQuery.data?.length ?? 0) > 1 && (
            <IconButton
              variant="inverse"
              icon="swap-vertical"
              label="Reorder"
              onPress={() => router.push('/portfolio/reorder')}
            />
          )}
          <IconButton variant="accent" icon="add" label="Add to portfolio" onPress={openSheet} />
        </>
      }
    >
      <QueryBoundary query={portfolioQuery} skeleton={<GridSkeleton />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              motif="photos"
              title="Show your best work"
              message="Add looks and before-and-after pairs. Each stays private until you publish it."
              action={{ label: 'Add a look', icon: 'add', onPress: openSheet }}
            />
          ) : (
            <>
              <ChipTabs options={listFilterOptions(items)} value={filter} onChange={setFilter} />
              <PortfolioGrid
                items={filterItems(items, filter)}
                onRefresh={portfolioQuery.refetch}
                ListEmptyComponent={
                  <EmptyState
                    compact
                    motif="photos"
                    title={`Nothing is ${filter}`}
                    message="Tap the eye or the padlock on a look to change who sees it."
                  />
                }
                ListFooterComponent={
                  Number.isFinite(remainingCount) ? (
                    <Text variant="small" color="textSecondary" className="pt-1 text-center">
                      {items.length} of {FREE_PORTFOLIO_LIMIT} items on the free plan
                    </Text>
                  ) : null
                }
              />
            </>
          )
        }
      </QueryBoundary>
      <PortfolioPhotoSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Add to portfolio"
        maxCount={remainingCount}
        onSelect={addPhotos}
      />
    </ScreenLayout>
  )
}
