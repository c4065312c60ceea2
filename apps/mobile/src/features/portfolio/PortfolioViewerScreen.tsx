import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'

import type { PortfolioItem } from '@/api/generated'
import { getItemName, usePortfolioQuery } from '@/api/portfolio'
import {
  EmptyState,
  IconButton,
  navigateBack,
  QueryBoundary,
  ScreenLayout,
  Text,
} from '@/components'
import { ImagePager } from '@/features/photos/ImagePager'
import { UploadNotice } from '@/features/photos/UploadNotice'
import { ViewerLayout } from '@/features/photos/ViewerLayout'
import { useFormatters } from '@/formatting/useFormatters'

import { BeforeAfterSlider } from './BeforeAfterSlider'
import { getVisibility } from './visibility'
import { VisibilityBadge } from './VisibilityBadge'

type Props = { item: PortfolioItem }

function ItemDetails({ item }: Props) {
  const format = useFormatters()
  const isEmbargoed = getVisibility(item, format.getToday()) === 'embargoed'

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        {item.category ? (
          <Text variant="overline" color="accent">
            {item.category}
          </Text>
        ) : null}
        <Text variant="title2" color="onPrimary" numberOfLines={2}>
          {getItemName(item)}
        </Text>
        {item.credits ? (
          <Text variant="small" color="onPrimaryMuted" numberOfLines={3}>
            {item.credits}
          </Text>
        ) : null}
        {isEmbargoed && item.embargo_date ? (
          <Text variant="small" color="onPrimaryMuted">
            Hidden until {format.formatDate(item.embargo_date, 'medium')}
          </Text>
        ) : null}
      </View>
      <VisibilityBadge item={item} variant="label" />
    </View>
  )
}

export function PortfolioViewerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const portfolioQuery = usePortfolioQuery()
  const items = portfolioQuery.data ?? []
  const index = items.findIndex((item) => item.id === id)
  const item = items[index]

  if (!item) {
    return (
      <ScreenLayout navigation="close" navigationTitle="Portfolio">
        <QueryBoundary query={portfolioQuery}>
          {() => (
            <EmptyState
              motif="photos"
              title="This look was deleted"
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          )}
        </QueryBoundary>
      </ScreenLayout>
    )
  }

  const showItem = (offset: number) => router.setParams({ id: items[index + offset]?.id })
  return (
    <ViewerLayout
      title="Portfolio"
      actions={
        <IconButton
          variant="inverse"
          icon="create-outline"
          label="Edit"
          onPress={() => router.push(`/portfolio/${item.id}/edit`)}
        />
      }
      footer={
        <>
          <UploadNotice mediaId={item.photo.media_id} />
          <ItemDetails item={item} />
          <View className="flex-row items-center justify-between">
            <IconButton
              variant="inverse"
              icon="chevron-back"
              label="Previous look"
              disabled={index === 0}
              onPress={() => showItem(-1)}
            />
            <Text variant="small" color="onPrimaryMuted">
              {index + 1} of {items.length}
            </Text>
            <IconButton
              variant="inverse"
              icon="chevron-forward"
              label="Next look"
              disabled={index === items.length - 1}
              onPress={() => showItem(1)}
            />
          </View>
        </>
      }
    >
      {item.pair_photo ? (
        <BeforeAfterSlider key={item.id} before={item.pair_photo} after={item.photo} />
      ) : (
        <ImagePager
          key={item.id}
          images={[{ key: item.id, mediaId: item.photo.media_id, label: getItemName(item) }]}
          index={0}
        />
      )}
    </ViewerLayout>
  )
}
