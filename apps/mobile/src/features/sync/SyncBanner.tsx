import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Banner, ScreenBannerProvider } from '@/components'
import { getErrorMessage } from '@/api/errorMessages'
import { formatCount } from '@/formatting/text'
import { useUploadState } from '@/offline/useUploadQueue'
import { useIsOnline } from '@/offline/useIsOnline'
import { useQueueState } from '@/offline/useMutationQueue'

import { formatEditCount } from './editCount'

function openSyncScreen() {
  router.push('/sync')
}

/** Shows the most urgent sync problem, or nothing. */
export function SyncBanner() {
  const isOnline = useIsOnline()
  const queuedCount = useQueueState(({ mutations }) => mutations.length)
  const refusedCount = useQueueState(
    ({ mutations }) => mutations.filter((mutation) => mutation.refusal).length,
  )
  const hasSendError = useQueueState(({ sendError }) => sendError !== null)
  const hasStorageError = useQueueState((state) => state.hasStorageError)
  const uploads = useUploadState((state) => state.uploads)
  const uploadError = useUploadState((state) => state.sendError)
  const refusedUploadCount = uploads.filter((upload) => upload.refusalCode).length

  if (hasStorageError && queuedCount > 0) {
    return (
      <Banner
        tone="danger"
        title="This phone couldn’t store your edits"
        message="Free up some space, and keep Brushbook open until they have synced."
        onPress={openSyncScreen}
      />
    )
  }
  if (refusedCount > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatEditCount(refusedCount)} couldn’t be saved`}
        message={`${isOnline ? '' : 'You’re offline. '}Nothing is lost. Tap to review.`}
        onPress={openSyncScreen}
      />
    )
  }
  if (refusedUploadCount > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatCount(refusedUploadCount, 'file')} couldn’t be uploaded`}
        message="Tap to see why."
        onPress={openSyncScreen}
      />
    )
  }
  if (!isOnline) {
    const subject = queuedCount > 0 ? formatEditCount(queuedCount) : 'Edits'
    return (
      <Banner
        icon="cloud-offline-outline"
        title="You’re offline"
        message={`${subject} will sync later. Sending, payments and publishing are paused.`}
        onPress={queuedCount + uploads.length > 0 ? openSyncScreen : undefined}
      />
    )
  }
  if (hasSendError && queuedCount > 0) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={`${formatEditCount(queuedCount)} waiting to sync`}
        message="We can’t reach Brushbook right now, and will keep trying."
        onPress={openSyncScreen}
      />
    )
  }
  if (uploadError && uploads.length > 0) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={`${formatCount(uploads.length, 'file')} waiting to upload`}
        message={getErrorMessage(uploadError)}
        onPress={openSyncScreen}
      />
    )
  }
  return null
}

type Props = { children: ReactNode }

export function SyncBannerProvider({ children }: Props) {
  return <ScreenBannerProvider banner={<SyncBanner />}>{children}</ScreenBannerProvider>
}
