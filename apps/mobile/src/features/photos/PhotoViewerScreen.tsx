import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import type { Photo } from '@/api/generated'
import { useClientPhotosQuery, usePhotoEdits, type PhotoStage } from '@/api/photos'
import {
  Button,
  EmptyState,
  navigateBack,
  OverflowMenu,
  QueryBoundary,
  ScreenLayout,
  Text,
  useConfirm,
  useToast,
} from '@/components'
import { useAddToPortfolio } from '@/features/portfolio/useAddToPortfolio'
import { useFormatters } from '@/formatting/useFormatters'

import { ImagePager } from './ImagePager'
import { STAGE_LABELS, STAGES } from './photoGroups'
import { UploadNotice } from './UploadNotice'
import { ViewerLayout } from './ViewerLayout'

type Params = { id: string; clientId: string; bookingId?: string }

export function PhotoViewerScreen() {
  const { id, clientId, bookingId } = useLocalSearchParams<Params>()
  const photosQuery = useClientPhotosQuery(clientId)
  const photos = (photosQuery.data ?? []).filter(
    (photo) => !bookingId || photo.booking_id === bookingId,
  )
  const [pagedIndex, setPagedIndex] = useState<number | null>(null)
  const openedIndex = photos.findIndex((photo) => photo.id === id)
  const index = Math.min(pagedIndex ?? openedIndex, photos.length - 1)
  const photo = photos[index]

  if (photo) {
    return <PhotoViewer photos={photos} photo={photo} index={index} onIndexChange={setPagedIndex} />
  }
  return (
    <ScreenLayout navigation="close" navigationTitle="Photo">
      <QueryBoundary query={photosQuery}>
        {() => (
          <EmptyState
            motif="photos"
            title="This photo was deleted"
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  )
}

type Props = {
  photos: Photo[]
  photo: Photo
  index: number
  onIndexChange: (index: number) => void
}

function PhotoViewer({ photos, photo, index, onIndexChange }: Props) {
  const format = useFormatters()
  const { setStage, deletePhoto } = usePhotoEdits()
  const { addAndEdit, findItem } = useAddToPortfolio()
  const confirm = useConfirm()
  const showToast = useToast()
  const isInPortfolio = findItem(photo) !== undefined
  const isFinished = photo.stage === 'finished'

  function moveToStage(stage: PhotoStage) {
    setStage(photo, stage)
    const action = { label: 'Undo', onPress: () => setStage(photo, photo.stage) }
    showToast({ message: `Saved as ${STAGE_LABELS[stage].toLowerCase()}`, action })
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: `It is removed from the client’s history${isInPortfolio ? ' and from your portfolio' : ''}. This can’t be undone.`,
      confirmLabel: 'Delete photo',
      destructive: true,
    })
    if (!isConfirmed) return
    onIndexChange(index)
    deletePhoto(photo)
    if (photos.length === 1) navigateBack()
  }

  return (
    <ViewerLayout
      title={`${index + 1} of ${photos.length}`}
      actions={
        <OverflowMenu
          title="Photo"
          actions={[
            ...STAGES.filter((stage) => stage !== photo.stage).map((stage) => ({
              label: `Move to ${STAGE_LABELS[stage].toLowerCase()}`,
              icon: 'swap-horizontal' as const,
              onPress: () => moveToStage(stage),
            })),
            {
              label: 'Delete photo',
              icon: 'trash-outline',
              destructive: true,
              onPress: () => void confirmDeletion(),
            },
          ]}
        />
      }
      footer={
        <>
          <UploadNotice mediaId={photo.media_id} />
          <View>
            <Text variant="title2" color="onPrimary">
              {STAGE_LABELS[photo.stage]}
            </Text>
            <Text variant="small" color="onPrimaryMuted">
              {format.formatDateTime(photo.taken_at)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-3">
            {!isFinished && (
              <Button
                variant="inverse"
                size="small"
                label="Save as finished"
                className="grow"
                onPress={() => moveToStage('finished')}
              />
            )}
            <Button
              variant="accent"
              size="small"
              label={isInPortfolio ? 'Edit in portfolio' : 'Add to portfolio'}
              className="grow"
              onPress={() => addAndEdit({ photo })}
            />
          </View>
        </>
      }
    >
      <ImagePager
        images={photos.map(({ id, media_id, stage }) => ({
          key: id,
          mediaId: media_id,
          label: `${STAGE_LABELS[stage]} photo`,
        }))}
        index={index}
        onIndexChange={onIndexChange}
      />
    </ViewerLayout>
  )
}
