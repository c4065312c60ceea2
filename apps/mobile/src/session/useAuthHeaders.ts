import { useMemo } from 'react'
import { useStore } from 'zustand'

import { useSessionManager } from './SessionProvider'

/** Headers for a request that axios does not make, such as a private image or a download. */
export function useAuthHeaders(): Record<string, string> {
  const { store } = useSessionManager()
  const accessToken = useStore(store, (state) => state.session?.tokens?.access_token ?? '')
  return useMemo(() => ({ Authorization: `Bearer ${accessToken}` }), [accessToken])
}
