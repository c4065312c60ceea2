import type { KeyValueStorage } from '@/adapters'

import { createId } from './ids'
import type { MutationInput, QueuedMutation, RecordChange } from './mutations'
import type { Identified } from './patches'
import type { ClockState } from './QueueClock'

const STORAGE_KEY = 'queue'
const QUEUE_FORMAT_VERSION = 1

/** A change that the server accepted. It applies to data fetched before `sequence` was reached. */
export type SyncedChange = Pick<MutationInput, 'resourceType' | 'recordId' | 'childKeys'> & {
  sequence: number
  change?: RecordChange | { type: 'replace'; record: Identified }
}

export type StoredQueue = {
  mutations: QueuedMutation[]
  syncedChanges: SyncedChange[]
  /** How many mutations the server has accepted from this queue. */
  syncCount: number
  clock?: ClockState
}

function parseQueue(text: string): StoredQueue | null {
  try {
    const { version, queue } = JSON.parse(text) as { version: number; queue: StoredQueue }
    return version === QUEUE_FORMAT_VERSION ? queue : null
  } catch {
    return null
  }
}

export async function readQueue(storage: KeyValueStorage): Promise<StoredQueue> {
  const text = await storage.getItem(STORAGE_KEY)
  const queue = text === null ? null : parseQueue(text)
  if (text !== null && queue === null) {
    // Set aside instead of overwritten: it may hold edits that another app version can read.
    await storage.setItem(`${STORAGE_KEY}-unreadable-${createId()}`, text)
    await storage.removeItem(STORAGE_KEY)
  }
  return queue ?? { mutations: [], syncedChanges: [], syncCount: 0 }
}

export function writeQueue(storage: KeyValueStorage, queue: StoredQueue): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: QUEUE_FORMAT_VERSION, queue }))
}
