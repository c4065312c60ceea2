import { useState } from 'react'

import type { PhotoTarget } from '@/api/photos'
import { Card, ListCard, ListItem, SectionHeader } from '@/components'
import { ImageGrid } from '@/features/photos/ImageGrid'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { openPhotoViewer } from '@/features/photos/photoNavigation'
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet'
import { buildBookingTarget } from '@/features/photos/photoTargets'
import { useBookingPhotos } from '@/features/photos/useBookingPhotos'
import { usePhotoCapture } from '@/features/photos/usePhotoCapture'

import type { MemberProps } from './MemberBoundary'

export function MemberPhotosSection({ booking, member }: MemberProps) {
  const photos = useBookingPhotos(booking).filter((photo) => photo.party_member_id === member.id)
  const { capturePhotos } = usePhotoCapture()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const openSheet = () => setIsSheetVisible(true)
  const label = `Photo of ${member.name}`
  const target: PhotoTarget = {
    ...buildBookingTarget(booking, 'finished'),
    partyMemberId: member.id,
    label,
  }
  const addAction = { label: 'Add', accessibilityLabel: 'Add a photo', onPress: openSheet }

  return (
    <>
      <SectionHeader title="Photos" action={photos.length > 0 ? addAction : undefined} />
      {photos.length > 0 ? (
        <Card>
          <ImageGrid>
            {photos.map((photo, index) => (
              <MediaThumbnail
                key={photo.id}
                mediaId={photo.media_id}
                label={`${label} ${index + 1}`}
                onPress={() => openPhotoViewer(photo, booking.id)}
              />
            ))}
          </ImageGrid>
        </Card>
      ) : (
        <ListCard>
          <ListItem
            icon="camera-outline"
            title="Add a photo"
            subtitle="Only you can see it"
            onPress={openSheet}
          />
        </ListCard>
      )}
      <PhotoSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        onSelect={(source) => void capturePhotos(source, target)}
      />
    </>
  )
}
