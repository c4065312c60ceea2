import { useStore } from 'zustand'

import { useAccountData } from './AccountDataContext'
import type { MutationQueue, QueueState } from './MutationQueue'

export function useMutationQueue(): MutationQueue {
  return useAccountData().queue
}

export function useQueueState<Selected>(selector: (state: QueueState) => Selected): Selected {
  return useStore(useMutationQueue().store, selector)
}
