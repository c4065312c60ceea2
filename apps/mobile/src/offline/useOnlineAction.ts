import { onlineManager, useMutation } from '@tanstack/react-query'
import { useRef } from 'react'

import { ApiError } from '@/api/ApiError'

import { useAccountData } from './AccountDataContext'
import { createId } from './ids'
import type { MutationQueue } from './MutationQueue'
import { refersToRecord } from './mutations'
import { invalidateResources } from './queryCache'

export type ActionHeaders = { 'Idempotency-Key': string }

type Options<Variables, Result> = {
  run: (variables: Variables, headers: ActionHeaders) => Promise<Result>
  /** The resource types to refetch before the action counts as finished. */
  invalidates?: readonly string[]
  /** The action fails with `unsynced_edits` while an edit of one of these records is refused. */
  getRecordIds?: (variables: Variables) => string[]
}

async function flushEdits(queue: MutationQueue, recordIds: string[]): Promise<void> {
  if (!onlineManager.isOnline()) throw new ApiError('network_error', 'the device is offline')
  await queue.flush()

  const { mutations, sendError } = queue.store.getState()
  if (sendError && mutations.length > 0) throw sendError
  const blockedId = recordIds.find((id) =>
    mutations.some((mutation) => refersToRecord(mutation, id)),
  )
  if (blockedId) {
    throw new ApiError('unsynced_edits', `record_id=${blockedId} has a refused mutation`, 409)
  }
}

/** An action that needs the server, such as sending or publishing. Queued edits are sent first. */
export function useOnlineAction<Variables = void, Result = unknown>({
  run,
  invalidates = [],
  getRecordIds,
}: Options<Variables, Result>) {
  const { queue, queryClient } = useAccountData()
  const lastAttempt = useRef<{ variablesJson: string; idempotencyKey: string } | null>(null)

  return useMutation({
    mutationFn: async (variables: Variables) => {
      // Repeating a failed attempt reuses its key, so a lost response cannot cause a duplicate.
      const variablesJson = JSON.stringify([variables])
      if (lastAttempt.current?.variablesJson !== variablesJson) {
        lastAttempt.current = { variablesJson, idempotencyKey: createId() }
      }
      const headers = { 'Idempotency-Key': lastAttempt.current.idempotencyKey }

      await flushEdits(queue, getRecordIds?.(variables) ?? [])
      const result = await run(variables, headers)
      lastAttempt.current = null
      await invalidateResources(queryClient, invalidates)
      return result
    },
  })
}
