import type { Booking, Photo } from '@/api/generated'
import { useClientPhotosQuery } from '@/api/photos'

import type { CaptureStage } from './photoNavigation'

/** One booking's photos, oldest first; none while they load. */
export function useBookingPhotos(booking: Pick<Booking, 'id' | 'client_id'>): Photo[] {
  const photos = useClientPhotosQuery(booking.client_id).data ?? []
  return photos.filter((photo) => photo.booking_id === booking.id)
}

/** A check-out photo that was saved as finished work still counts as one of the check-out. */
export function useStagePhotos(booking: Booking, stage: CaptureStage): Photo[] {
  const isCheckIn = stage === 'check_in'
  return useBookingPhotos(booking).filter((photo) => (photo.stage === 'check_in') === isCheckIn)
}
