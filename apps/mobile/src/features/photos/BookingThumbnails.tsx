import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Booking } from '@/api/generated'

import { MediaThumbnail } from './MediaThumbnail'
import { findBeforeAndAfter, STAGE_LABELS } from './photoGroups'
import { useBookingPhotos } from './useBookingPhotos'

type Props = { booking: Booking; fallback: ReactNode }

/** A visit's before and after, for the end of a history row. */
export function BookingThumbnails({ booking, fallback }: Props) {
  const { before, after } = findBeforeAndAfter(useBookingPhotos(booking))
  const photos = [before, after].filter((photo) => photo !== undefined)
  if (photos.length === 0) return fallback

  return (
    <View className="flex-row gap-1">
      {photos.map(({ id, media_id, stage }) => (
        <MediaThumbnail
          key={id}
          mediaId={media_id}
          label={`${STAGE_LABELS[stage]} photo`}
          size={40}
        />
      ))}
    </View>
  )
}
