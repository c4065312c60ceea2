import { useStore } from 'zustand'

import { useAccountData } from './AccountDataContext'
import type { MutationQueue, QueueState } from './MutationQueue'

export function useMutationQueue(): MutationQueue {
  return useAccountData().queue
}

export function useQueueState<Selected>(selector: (state: QueueState) => Selected): Selected {
  return useStore(useMutationQueue().store, selector)
}

export function useRecordSyncState(recordId: string): 'synced' | 'waiting' | 'refused' {
  return useQueueState(({ mutations }) => {
    const recordMutations = mutations.filter((mutation) => mutation.recordId === recordId)
    if (recordMutations.length === 0) return 'synced'
    return recordMutations.some((mutation) => mutation.refusal) ? 'refused' : 'waiting'
  })
}
