import { focusManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useAdapters } from '@/adapters'
import { useMediaPrefetch } from '@/api/media'
import { useUpcomingPhotosQuery } from '@/api/photos'
import { usePortfolioEdits } from '@/api/portfolio'
import { useToast } from '@/components'
import { useAccountData } from '@/offline/AccountDataContext'
import { useIsOnline } from '@/offline/useIsOnline'

import { readPendingCapture } from './pendingCapture'
import { usePhotoCapture } from './usePhotoCapture'

const MAX_PREFETCH_COUNT = 1000

function useUploadSync(): void {
  const { uploadQueue } = useAccountData()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return
    uploadQueue.start()
    const unsubscribe = focusManager.subscribe(() => void uploadQueue.flush())
    return () => {
      unsubscribe()
      uploadQueue.stop()
    }
  }, [isOnline, uploadQueue])
}

function useThumbnailPrefetch(): void {
  const { mediaFiles } = useAccountData()
  const photos = useUpcomingPhotosQuery().data ?? []
  const newestUploaded = photos.filter(({ width }) => width !== null).slice(-MAX_PREFETCH_COUNT)

  useEffect(() => void mediaFiles.evictDownloads(), [mediaFiles])
  useMediaPrefetch(newestUploaded.map((photo) => photo.media_id).reverse(), 'thumbnail')
}

/** Saves the photo that was taken while Android had ended the app. */
function useCaptureRecovery(): void {
  const { camera } = useAdapters()
  const { storage } = useAccountData()
  const { saveFiles } = usePhotoCapture()
  const { createItem } = usePortfolioEdits()
  const showToast = useToast()

  const recoverCapture = useEffectEvent(async () => {
    const target = await readPendingCapture(storage)
    if (!target) return
    const photos = await saveFiles(await camera.recoverPhotos(), target)
    if (target.clientId === null) photos.forEach((photo) => createItem({ photo }))
    if (photos.length > 0) showToast({ message: `Saved: ${target.label}` })
  })

  useEffect(() => void recoverCapture(), [])
}

/** The background work on media. It mounts once the business exists, which uploads require. */
export function MediaSync(): null {
  useUploadSync()
  useThumbnailPrefetch()
  useCaptureRecovery()
  return null
}
