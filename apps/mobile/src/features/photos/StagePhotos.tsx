import type { Photo } from '@/api/generated'

import { ImageGrid } from './ImageGrid'
import { ImageLabel } from './ImageLabel'
import { MediaThumbnail } from './MediaThumbnail'
import { STAGE_LABELS, STAGES } from './photoGroups'

type Props = { photos: Photo[]; onPressPhoto: (photo: Photo) => void }

/** The photos of one visit in the order of their stages, each labelled with its stage. */
export function StagePhotos({ photos, onPressPhoto }: Props) {
  return (
    <ImageGrid>
      {STAGES.flatMap((stage) =>
        photos
          .filter((photo) => photo.stage === stage)
          .map((photo, index) => (
            <MediaThumbnail
              key={photo.id}
              mediaId={photo.media_id}
              label={`${STAGE_LABELS[stage]} photo ${index + 1}`}
              onPress={() => onPressPhoto(photo)}
            >
              <ImageLabel label={STAGE_LABELS[stage]} />
            </MediaThumbnail>
          )),
      )}
    </ImageGrid>
  )
}
