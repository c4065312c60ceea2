import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAccountData } from '@/offline/AccountDataContext'
import type { Rendition } from '@/offline/MediaFiles'
import { useIsOnline } from '@/offline/useIsOnline'

/** The local URI of an image: the picked file until it is uploaded, then a stored download. */
export function useMediaUriQuery(mediaId: string | null | undefined, rendition: Rendition) {
  const { mediaFiles } = useAccountData()
  return useQuery({
    queryKey: ['media-uri', mediaId, rendition],
    queryFn: mediaId ? () => mediaFiles.loadUri(mediaId, rendition) : skipToken,
    // The file is what persists; its absolute URI changes when iOS updates the app.
    persister: undefined,
    networkMode: 'always',
    retry: false,
    meta: { invalidatedBy: ['media'] },
  })
}

/** Keeps `mediaIds` on the device, so that they open offline. */
export function useMediaPrefetch(mediaIds: readonly string[], rendition: Rendition): void {
  const { mediaFiles } = useAccountData()
  const isOnline = useIsOnline()
  const joinedIds = mediaIds.join()

  useEffect(() => {
    if (isOnline && joinedIds) void mediaFiles.prefetch(joinedIds.split(','), rendition)
  }, [isOnline, joinedIds, mediaFiles, rendition])
}

export function useMediaEdits() {
  const { queue, uploadQueue } = useAccountData()
  return {
    /** Cancels an upload and deletes the photos that would have shown it. */
    deleteUpload(mediaId: string) {
      void uploadQueue.discard(mediaId)
      queue.enqueue({
        method: 'DELETE',
        path: `/media/${mediaId}`,
        resourceType: 'media',
        recordId: mediaId,
        label: 'Remove a file',
      })
    },
  }
}
