import { router } from 'expo-router'
import { Pressable } from 'react-native'

import type { Look, Photo } from '@/api/generated'
import { useClientLooksQuery } from '@/api/looks'
import type { PhotoAngle } from '@/api/photos'
import { Button, Icon, SectionHeader, Text } from '@/components'
import { ANGLE_LABELS, ANGLES, findLatestPhoto } from '@/features/looks/lookPhotos'
import { ImageGrid } from '@/features/photos/ImageGrid'
import { ImageLabel } from '@/features/photos/ImageLabel'
import { MediaThumbnail } from '@/features/photos/MediaThumbnail'
import { openPhotoViewer } from '@/features/photos/photoNavigation'

import { listReferenceLooks } from './continuityLooks'

type Props = { look: Look; photos: Photo[]; onAdd: (angle: PhotoAngle) => void }

export function AnglePhotosSection({ look, photos, onAdd }: Props) {
  const references = listReferenceLooks(useClientLooksQuery([look.client_id]).data ?? [], look)

  function renderAngle(angle: PhotoAngle) {
    const label = ANGLE_LABELS[angle]
    const photo = findLatestPhoto(photos, angle)
    return photo ? (
      <MediaThumbnail
        key={angle}
        mediaId={photo.media_id}
        label={`${label} photo`}
        onPress={() => openPhotoViewer(photo, look.booking_id)}
      >
        <ImageLabel label={label} />
      </MediaThumbnail>
    ) : (
      <Pressable
        key={angle}
        role="button"
        aria-label={`Add the ${angle} photo`}
        onPress={() => onAdd(angle)}
        className="aspect-square items-center justify-center gap-1 rounded-lg border border-dashed border-borderButton bg-surface active:opacity-70"
      >
        <Icon name="camera-outline" size={24} color="primary" />
        <Text variant="caption" weight="semibold" color="primary">
          {label}
        </Text>
      </Pressable>
    )
  }

  return (
    <>
      <SectionHeader title="Continuity photos" />
      <ImageGrid>{ANGLES.map(renderAngle)}</ImageGrid>
      {references.length > 0 && (
        <Button
          variant="tonal"
          size="small"
          icon="git-compare-outline"
          label="Compare with the reference"
          onPress={() => router.push(`/looks/${look.id}/compare`)}
        />
      )}
    </>
  )
}
