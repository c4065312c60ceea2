import { useStore } from 'zustand'

import { useAccountData } from './AccountDataContext'
import type { UploadQueue, UploadState } from './UploadQueue'

export function useUploadQueue(): UploadQueue {
  return useAccountData().uploadQueue
}

export function useUploadState<Selected>(selector: (state: UploadState) => Selected): Selected {
  return useStore(useUploadQueue().store, selector)
}

/** `upload` is undefined once the server has the file; `progress` is null unless it is being sent. */
export function useUpload(mediaId: string) {
  const upload = useUploadState(({ uploads }) => uploads.find((item) => item.mediaId === mediaId))
  const progress = useUploadState(({ active }) =>
    active?.mediaId === mediaId ? active.progress : null,
  )
  return { upload, progress }
}
