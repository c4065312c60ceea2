import { useState } from 'react'
import { FlatList, View } from 'react-native'

import { ZoomableImage } from './ZoomableImage'

export type PagerImage = { key: string; mediaId: string; label: string }

type Props = { images: PagerImage[]; index: number; onIndexChange?: (index: number) => void }

/** Swipes through zoomable images. `index` is read once; the pager then reports its changes. */
export function ImagePager({ images, index, onIndexChange }: Props) {
  const [initialIndex] = useState(index)
  const [size, setSize] = useState<{ width: number; height: number } | null>(null)
  const [zoomedKey, setZoomedKey] = useState<string | null>(null)

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && size.width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          tabIndex={0}
          data={images}
          extraData={zoomedKey}
          initialScrollIndex={Math.min(initialIndex, images.length - 1)}
          initialNumToRender={1}
          windowSize={3}
          scrollEnabled={!images.some(({ key }) => key === zoomedKey)}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          onScroll={({ nativeEvent }) =>
            onIndexChange?.(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          renderItem={({ item: { key, mediaId, label } }) => (
            <ZoomableImage
              mediaId={mediaId}
              label={label}
              width={size.width}
              height={size.height}
              isZoomed={zoomedKey === key}
              onZoomChange={(isZoomed) => setZoomedKey(isZoomed ? key : null)}
            />
          )}
        />
      )}
    </View>
  )
}
