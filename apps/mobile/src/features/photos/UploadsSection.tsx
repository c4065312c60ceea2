import { View } from 'react-native'

import { getErrorMessage, getMessageForCode } from '@/api/errorMessages'
import { useMediaEdits } from '@/api/media'
import { Button, ListCard, ListItem, ProgressBar, SectionHeader, useConfirm } from '@/components'
import type { Upload } from '@/offline/UploadQueue'
import { useIsOnline } from '@/offline/useIsOnline'
import { useUpload, useUploadQueue, useUploadState } from '@/offline/useUploadQueue'

import { MediaThumbnail } from './MediaThumbnail'

type Props = { upload: Upload }

function UploadRow({ upload: { mediaId, label, refusalCode } }: Props) {
  const uploadQueue = useUploadQueue()
  const { progress } = useUpload(mediaId)
  const sendError = useUploadState((state) => state.sendError)
  const { deleteUpload } = useMediaEdits()
  const confirm = useConfirm()

  function describeStatus(): string {
    if (refusalCode) return getMessageForCode(refusalCode)
    if (progress !== null) return `Uploading, ${Math.round(progress * 100)}%`
    return sendError ? getErrorMessage(sendError) : 'Waiting to upload'
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove this file?',
      message: `“${label}” was never uploaded, so Brushbook has no other copy.`,
      confirmLabel: 'Remove file',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (isConfirmed) deleteUpload(mediaId)
  }

  return (
    <View>
      <ListItem
        leading={<MediaThumbnail mediaId={mediaId} label={label} size={48} />}
        title={label}
        titleColor={refusalCode ? 'danger' : undefined}
        subtitle={describeStatus()}
      >
        {progress !== null && <ProgressBar label={label} progress={progress} className="mt-1.5" />}
      </ListItem>
      {refusalCode ? (
        <View className="flex-row gap-2 pb-3">
          <Button
            size="small"
            variant="outline"
            label="Try again"
            className="grow"
            onPress={() => uploadQueue.retry(mediaId)}
          />
          <Button
            size="small"
            variant="destructive"
            label="Remove"
            className="grow"
            onPress={() => void confirmRemoval()}
          />
        </View>
      ) : null}
    </View>
  )
}

/** The part of the sync screen that lists the files that the server does not have yet. */
export function UploadsSection() {
  const uploadQueue = useUploadQueue()
  const uploads = useUploadState((state) => state.uploads)
  const isStalled = useUploadState(({ sendError, active }) => sendError !== null && !active)
  const isOnline = useIsOnline()
  if (uploads.length === 0) return null

  const retryAction = { label: 'Retry now', onPress: () => void uploadQueue.flush() }
  return (
    <>
      <SectionHeader title="Uploads" action={isOnline && isStalled ? retryAction : undefined} />
      <ListCard>
        {uploads.map((upload) => (
          <UploadRow key={upload.mediaId} upload={upload} />
        ))}
      </ListCard>
    </>
  )
}
