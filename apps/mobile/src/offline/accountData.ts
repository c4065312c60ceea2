import type { QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { Adapters } from '@/adapters'

import { createAccountStorage, type AccountStorage } from './accountStorage'
import { MediaFiles } from './MediaFiles'
import { MutationQueue } from './MutationQueue'
import { invalidateResources, openQueryClient } from './queryCache'
import { UploadQueue } from './UploadQueue'

const INVALIDATION_DELAY_MS = 150

/** Everything that the device holds for one account. */
export type AccountData = {
  accountId: string
  storage: AccountStorage
  queryClient: QueryClient
  queue: MutationQueue
  uploadQueue: UploadQueue
  mediaFiles: MediaFiles
  /** Refetches the queries of `resourceType` shortly; a burst of calls causes one refetch. */
  scheduleInvalidation: (resourceType: string) => void
  /** Stops all activity and keeps what is stored. */
  close: () => Promise<void>
}

export async function openAccountData(
  accountId: string,
  { keyValueStorage, files }: Pick<Adapters, 'keyValueStorage' | 'files'>,
  http: AxiosInstance,
): Promise<AccountData> {
  const storage = createAccountStorage(keyValueStorage, accountId)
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

  const mediaFiles = new MediaFiles(files, http, accountId)
  const uploadQueue = await UploadQueue.open({
    http,
    storage,
    mediaFiles,
    mutationQueue: queue,
    onUploaded: () => scheduleInvalidation('media'),
  })

  async function close() {
    uploadQueue.stop()
    mediaFiles.close()
    queue.stop()
    clearTimeout(invalidationTimer)
    await queryClient.cancelQueries()
    await queue.waitUntilStored()
    storage.close()
  }

  return {
    accountId,
    storage,
    queryClient,
    queue,
    uploadQueue,
    mediaFiles,
    scheduleInvalidation,
    close,
  }
}
