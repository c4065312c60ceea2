import type { QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { KeyValueStorage } from '@/adapters'

import { createAccountStorage, type AccountStorage } from './accountStorage'
import { MutationQueue } from './MutationQueue'
import { invalidateResources, openQueryClient } from './queryCache'

const INVALIDATION_DELAY_MS = 150

/** Everything that the device holds for one account. */
export type AccountData = {
  accountId: string
  storage: AccountStorage
  queryClient: QueryClient
  queue: MutationQueue
  /** Refetches the queries of `resourceType` shortly; a burst of calls causes one refetch. */
  scheduleInvalidation: (resourceType: string) => void
  /** Stops all activity and keeps what is stored. */
  close: () => Promise<void>
}

export async function openAccountData(
  accountId: string,
  deviceStorage: KeyValueStorage,
  http: AxiosInstance,
): Promise<AccountData> {
  const storage = createAccountStorage(deviceStorage, accountId)
  const queryClient = await openQueryClient(storage)
  const changedTypes = new Set<string>()
  let invalidationTimer: ReturnType<typeof setTimeout> | undefined

  function scheduleInvalidation(resourceType: string) {
    changedTypes.add(resourceType)
    invalidationTimer ??= setTimeout(() => {
      void invalidateResources(queryClient, [...changedTypes])
      changedTypes.clear()
      invalidationTimer = undefined
    }, INVALIDATION_DELAY_MS)
  }

  const queue = await MutationQueue.open({
    http,
    storage,
    onSettled: (mutation) => scheduleInvalidation(mutation.resourceType),
  })

  async function close() {
    queue.stop()
    clearTimeout(invalidationTimer)
    await queryClient.cancelQueries()
    await queue.waitUntilStored()
    storage.close()
  }

  return { accountId, storage, queryClient, queue, scheduleInvalidation, close }
}
