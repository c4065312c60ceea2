import { useQueueState } from '@/offline/useMutationQueue'

import { useSession } from './SessionProvider'

/** Signing out erases the `unsentCount` queued edits, so the caller warns first. */
export function useSignOut() {
  const { signOut } = useSession()
  const unsentCount = useQueueState(({ mutations }) => mutations.length)
  return { unsentCount, signOut }
}
