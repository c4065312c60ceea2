import { useEffect, useEffectEvent } from 'react'
import { Pressable } from 'react-native'

import { useAdapters } from '@/adapters'
import type { Booking } from '@/api/generated'
import { Alert, Button, Card, EmptyState, Icon, Text } from '@/components'
import { PortfolioOffer } from '@/features/portfolio/PortfolioOffer'

import { ImageGrid } from './ImageGrid'
import { MediaThumbnail } from './MediaThumbnail'
import { STAGE_LABELS } from './photoGroups'
import { openPhotoViewer, type CaptureStage } from './photoNavigation'
import { buildBookingTarget } from './photoTargets'
import { useStagePhotos } from './useBookingPhotos'
import { usePhotoCapture } from './usePhotoCapture'
import type { PhotoSource } from './usePhotoPicker'

const EMPTY_TEXTS = {
  check_in: {
    title: 'Start with a before',
    message: 'Face the light, and take as many as you like.',
  },
  check_out: {
    title: 'Show the result',
    message: 'Match the light and angle of the check-in photo.',
  },
}

type Props = { booking: Booking; stage: CaptureStage }

/** Opens the camera when it mounts, then shows the stage's photos and takes more. */
export function StageCapture({ booking, stage }: Props) {
  const { camera } = useAdapters()
  const { capturePhotos, deniedSource } = usePhotoCapture()
  const photos = useStagePhotos(booking, stage)

  const capture = (source: PhotoSource) =>
    void capturePhotos(source, buildBookingTarget(booking, stage))
  const openCameraOnce = useEffectEvent(() => capture('camera'))
  useEffect(() => openCameraOnce(), [])

  return (
    <>
      {deniedSource && (
        <Alert
          tone="warning"
          message={`${deniedSource === 'camera' ? 'Camera' : 'Photo library'} access is off.`}
          action={{ label: 'Open Settings', onPress: () => void camera.openSettings() }}
        />
      )}
      <Card className="gap-3">
        {photos.length === 0 ? (
          <EmptyState
            compact
            motif="photos"
            {...EMPTY_TEXTS[stage]}
            action={{
              label: 'Take a photo',
              icon: 'camera-outline',
              onPress: () => capture('camera'),
            }}
          />
        ) : (
          <ImageGrid>
            {photos.map((photo, index) => (
              <MediaThumbnail
                key={photo.id}
                mediaId={photo.media_id}
                label={`${STAGE_LABELS[stage]} photo ${index + 1}`}
                onPress={() => openPhotoViewer(photo, booking.id)}
              />
            ))}
            <Pressable
              role="button"
              onPress={() => capture('camera')}
              className="aspect-square items-center justify-center gap-1 rounded-lg bg-primarySoft active:opacity-70"
            >
              <Icon name="camera-outline" size={26} color="primary" />
              <Text variant="caption" weight="semibold" color="primary" className="text-center">
                Take another
              </Text>
            </Pressable>
          </ImageGrid>
        )}
        {deniedSource !== 'library' && (
          <Button
            variant="outline"
            size="small"
            icon="images-outline"
            label="Choose from library"
            onPress={() => capture('library')}
          />
        )}
      </Card>
      {stage === 'check_out' && <PortfolioOffer booking={booking} />}
    </>
  )
}
