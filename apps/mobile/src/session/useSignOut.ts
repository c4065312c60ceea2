import { useQueueState } from '@/offline/useMutationQueue'
import { useUploadState } from '@/offline/useUploadQueue'

import { useSession } from './SessionProvider'

/** Signing out erases the `unsentCount` queued edits and uploads, so the caller warns first. */
export function useSignOut() {
  const { signOut } = useSession()
  const editCount = useQueueState(({ mutations }) => mutations.length)
  const uploadCount = useUploadState(({ uploads }) => uploads.length)
  return { unsentCount: editCount + uploadCount, signOut }
}
