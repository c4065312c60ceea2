import { View } from 'react-native'

import type { Photo } from '@/api/generated'
import { ImageLabel } from '@/features/photos/ImageLabel'
import { MediaImage } from '@/features/photos/MediaImage'

type Props = { before: Photo; after: Photo }

export function BeforeAfterPair({ before, after }: Props) {
  return (
    <View className="flex-row gap-0.5">
      {Object.entries({ Before: before, After: after }).map(([label, photo]) => (
        <View key={label} className="aspect-square flex-1 bg-surfaceMuted">
          <MediaImage mediaId={photo.media_id} rendition="medium" />
          <ImageLabel label={label} />
        </View>
      ))}
    </View>
  )
}
