import { useState } from 'react'

import type { PortfolioItem } from '@/api/generated'
import { getItemName, usePortfolioEdits, usePortfolioQuery } from '@/api/portfolio'
import {
  Button,
  ListItem,
  QueryBoundary,
  ReorderableList,
  ScreenLayout,
  Text,
  useUnsavedChangesGuard,
} from '@/components'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { useFormatters } from '@/formatting/useFormatters'

import { getVisibility, VISIBILITY_APPEARANCES } from './visibility'

const PAGE_SIZE = 50

export function PortfolioReorderScreen() {
  const portfolioQuery = usePortfolioQuery()
  const { reorderItems } = usePortfolioEdits()
  const today = useFormatters().getToday()
  const [orderedIds, setOrderedIds] = useState<string[]>([])
  const { leaveScreen } = useUnsavedChangesGuard(orderedIds.length > 0)
  const items = [...(portfolioQuery.data ?? [])].sort(
    (left, right) => orderedIds.indexOf(left.id) - orderedIds.indexOf(right.id),
  )

  function saveOrder() {
    reorderItems(items)
    leaveScreen()
  }

  function renderItem(item: PortfolioItem) {
    const { label } = VISIBILITY_APPEARANCES[getVisibility(item, today)]
    return (
      <ListItem
        leading={<MediaThumbnail mediaId={item.photo.media_id} label="Photo" size={48} />}
        title={getItemName(item)}
        subtitle={[label, item.category].filter(Boolean).join(' · ')}
      />
    )
  }

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle="Reorder"
      footer={<Button label="Save order" disabled={orderedIds.length === 0} onPress={saveOrder} />}
    >
      <Text variant="small" color="textSecondary">
        Drag a handle to move a look. The first public one is also the picture of your shared link.
      </Text>
      <QueryBoundary query={portfolioQuery}>
        {() => (
          <ReorderableList
            items={items}
            pageSize={PAGE_SIZE}
            getKey={(item) => item.id}
            getLabel={getItemName}
            renderItem={renderItem}
            onReorder={(reordered) => setOrderedIds(reordered.map((item) => item.id))}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}
