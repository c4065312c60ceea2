import { router } from 'expo-router'
import type { ComponentProps } from 'react'
import { Pressable, View } from 'react-native'

import type { PortfolioItem } from '@/api/generated'
import { getItemName } from '@/api/portfolio'
import { Card, ScreenList, Text } from '@/components'
import { ImageGrid } from '@/features/photos/ImageGrid'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { useFormatters } from '@/formatting/useFormatters'

import { BeforeAfterPair } from './BeforeAfterPair'
import { buildPortfolioRows, type PortfolioRow } from './portfolioRows'
import { VisibilityBadge } from './VisibilityBadge'

type ItemProps = { item: PortfolioItem }

function openViewer(item: PortfolioItem): void {
  router.push(`/portfolio/${item.id}`)
}

function LookTile({ item }: ItemProps) {
  return (
    <View className="gap-1">
      <View>
        <MediaThumbnail
          mediaId={item.photo.media_id}
          label={getItemName(item)}
          onPress={() => openViewer(item)}
        />
        <View className="absolute bottom-0 right-0">
          <VisibilityBadge item={item} variant="icon" />
        </View>
      </View>
      <Text
        variant="small"
        weight="medium"
        color={item.caption ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >
        {getItemName(item)}
      </Text>
    </View>
  )
}

function PairCard({ item }: ItemProps) {
  const date = useFormatters().formatDate(item.photo.taken_at, 'short')

  return (
    <Card padded={false}>
      <Pressable
        role="button"
        aria-label={getItemName(item)}
        onPress={() => openViewer(item)}
        className="active:opacity-70"
      >
        {item.pair_photo && <BeforeAfterPair before={item.pair_photo} after={item.photo} />}
      </Pressable>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {getItemName(item)}
          </Text>
          <Text variant="small" color="textSecondary">
            {item.caption ? `Before and after · ${date}` : date}
          </Text>
        </View>
        <VisibilityBadge item={item} variant="label" />
      </View>
    </Card>
  )
}

function renderRow({ item: row }: { item: PortfolioRow }) {
  return (
    <View className="pb-3">
      {row.type === 'pair' ? (
        <PairCard item={row.item} />
      ) : (
        <ImageGrid>
          {row.items.map((item) => (
            <LookTile key={item.id} item={item} />
          ))}
        </ImageGrid>
      )}
    </View>
  )
}

type Props = { items: PortfolioItem[] } & Pick<
  ComponentProps<typeof ScreenList>,
  'onRefresh' | 'ListEmptyComponent' | 'ListFooterComponent'
>

export function PortfolioGrid({ items, ...listProps }: Props) {
  return (
    <ScreenList
      data={buildPortfolioRows(items)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      {...listProps}
    />
  )
}
