import { View } from 'react-native'

import type { Photo } from '@/api/generated'
import { Text } from '@/components'

import { ImageGrid } from './ImageGrid'
import { MediaThumbnail } from './MediaThumbnail'
import { groupByStage, STAGE_LABELS } from './photoGroups'

type Props = { photos: Photo[]; onPressPhoto: (photo: Photo) => void }

/** The photos of one visit, under a heading for each stage. */
export function StagePhotos({ photos, onPressPhoto }: Props) {
  return (
    <View className="gap-4">
      {groupByStage(photos).map((group) => (
        <View key={group.stage} className="gap-2">
          <Text variant="overline" color="textSecondary">
            {STAGE_LABELS[group.stage]}
          </Text>
          <ImageGrid>
            {group.photos.map((photo, index) => (
              <MediaThumbnail
                key={photo.id}
                mediaId={photo.media_id}
                label={`${STAGE_LABELS[group.stage]} photo ${index + 1}`}
                onPress={() => onPressPhoto(photo)}
              />
            ))}
          </ImageGrid>
        </View>
      ))}
    </View>
  )
}
