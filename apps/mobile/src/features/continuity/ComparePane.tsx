import { useState } from 'react'
import { View, type LayoutRectangle } from 'react-native'

import type { Photo } from '@/api/generated'
import { Icon, Text } from '@/components'
import { ZoomableImage } from '@/features/photos/ZoomableImage'

type Props = {
  title: string
  subtitle: string
  photo: Photo | undefined
  emptyText: string
  aspectRatio: number
}

/** One half of the comparison. Pinch or double-tap to zoom. */
export function ComparePane({ title, subtitle, photo, emptyText, aspectRatio }: Props) {
  const [frame, setFrame] = useState<LayoutRectangle>()
  const [isZoomed, setIsZoomed] = useState(false)

  return (
    <View className="flex-1 gap-2">
      <View
        className="items-center justify-center gap-2 overflow-hidden rounded-lg bg-surfaceMuted"
        style={{ aspectRatio }}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {photo && frame && (
          <ZoomableImage
            mediaId={photo.media_id}
            label={`${title} photo`}
            width={frame.width}
            height={frame.height}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
        {!photo && (
          <>
            <Icon name="camera-outline" size={28} color="textSecondary" />
            <Text variant="small" color="textSecondary" className="px-3 text-center">
              {emptyText}
            </Text>
          </>
        )}
      </View>
      <View>
        <Text variant="title3">{title}</Text>
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  )
}
