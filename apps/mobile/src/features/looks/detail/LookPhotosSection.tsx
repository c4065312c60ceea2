import type { Photo } from '@/api/generated'
import { SectionHeader } from '@/components'
import { ImageGrid } from '@/features/photos/ImageGrid'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { openPhotoViewer } from '@/features/photos/photoNavigation'

type Props = { title: string; photos: Photo[] }

export function LookPhotosSection({ title, photos }: Props) {
  if (photos.length === 0) return null

  return (
    <>
      <SectionHeader title={title} />
      <ImageGrid>
        {photos.map((photo, index) => (
          <MediaThumbnail
            key={photo.id}
            mediaId={photo.media_id}
            label={`Photo ${index + 1}`}
            onPress={() => openPhotoViewer(photo, photo.booking_id ?? undefined)}
          />
        ))}
      </ImageGrid>
    </>
  )
}
