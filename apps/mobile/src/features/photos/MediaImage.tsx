import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useMediaUriQuery } from '@/api/media'
import { Icon } from '@/components'
import { useUploadState } from '@/offline/useUploadQueue'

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
  const isOriginal = useUploadState(({ uploads }) =>
    uploads.some((upload) => upload.mediaId === mediaId),
  )
  const [undecodableUri, setUndecodableUri] = useState<string>()

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      {uri && uri !== undecodableUri ? (
        <Image
          source={{ uri }}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={mediaId}
          // The file is already on disk, where signing out erases it.
          cachePolicy="memory"
          // Zooming needs every pixel of the large rendition, but an original exceeds the GPU's limit.
          allowDownscaling={rendition !== 'large' || isOriginal}
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !thumbnailQuery.isPending && (
          <Icon
            name={uri ? 'document-outline' : 'cloud-offline-outline'}
            size={24}
            color="borderStrong"
          />
        )
      )}
    </View>
  )
}
