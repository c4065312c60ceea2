import { useState } from 'react'

import type { Booking } from '@/api/generated'
import { ListCard, ListItem, SectionHeader } from '@/components'

import { openPhotoViewer } from './photoNavigation'
import { PhotoSourceSheet } from './PhotoSourceSheet'
import { buildBookingTarget } from './photoTargets'
import { StagePhotos } from './StagePhotos'
import { useBookingPhotos } from './useBookingPhotos'
import { usePhotoCapture } from './usePhotoCapture'

type Props = { booking: Booking }

export function BookingPhotosSection({ booking }: Props) {
  const photos = useBookingPhotos(booking)
  const { capturePhotos } = usePhotoCapture()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const isCompleted = booking.status === 'completed'
  if (photos.length === 0 && !isCompleted && booking.status !== 'checked_in') return null

  const target = buildBookingTarget(booking, isCompleted ? 'check_out' : 'check_in')
  const title = isCompleted ? 'Add a check-out photo' : 'Add a check-in photo'
  const openSheet = () => setIsSheetVisible(true)
  const addAction = { label: 'Add', accessibilityLabel: title, onPress: openSheet }

  return (
    <>
      <SectionHeader title="Photos" action={photos.length > 0 ? addAction : undefined} />
      {photos.length > 0 ? (
        <StagePhotos photos={photos} onPressPhoto={(photo) => openPhotoViewer(photo, booking.id)} />
      ) : (
        <ListCard>
          <ListItem
            icon="camera-outline"
            title={title}
            subtitle="Only you can see it"
            onPress={openSheet}
          />
        </ListCard>
      )}
      <PhotoSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        onSelect={(source) => void capturePhotos(source, target)}
      />
    </>
  )
}
