import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { useMediaUriQuery } from '@/api/media'
import { Icon } from '@/components'

type Props = {
  mediaId: string
  rendition?: 'thumbnail' | 'medium' | 'large'
  contentFit?: 'cover' | 'contain'
  /** Leave it out inside a control that has its own label. */
  label?: string
}

/** Fills its parent. The thumbnail stands in while a larger rendition loads or is unreachable. */
export function MediaImage({
  mediaId,
  rendition = 'thumbnail',
  contentFit = 'cover',
  label = '',
}: Props) {
  const thumbnailQuery = useMediaUriQuery(mediaId, 'thumbnail')
  const uri = useMediaUriQuery(mediaId, rendition).data ?? thumbnailQuery.data

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          contentFit={contentFit}
          recyclingKey={mediaId}
          // The file is already on disk, where signing out erases it.
          cachePolicy="memory"
          // Zooming needs every pixel of the large rendition.
          allowDownscaling={rendition !== 'large'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        thumbnailQuery.isError && (
          <Icon name="cloud-offline-outline" size={24} color="borderStrong" />
        )
      )}
    </View>
  )
}
