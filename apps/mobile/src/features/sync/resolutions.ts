import { router } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import type { MutationQueue } from '@/offline/MutationQueue'
import {
  isCreate,
  isFieldEdit,
  type MutationInput,
  type QueuedMutation,
  type Refusal,
} from '@/offline/mutations'
import type { Identified } from '@/offline/patches'
import { useRecordQuery } from '@/offline/queries'
import { useSessionManager } from '@/session/SessionProvider'

import { getRecordType } from './recordTypes'
import { buildChildRestoration, buildRecordRestoration } from './restoration'

type Resolution = { label: string; onPress: () => void }

/**
 * The server answers `not_found` both for the edited record and for one that the body refers to.
 * This reads the record to tell them apart, and returns `reference_not_found` for the latter.
 */
export function useRefusalCode(mutation: QueuedMutation, { code }: Refusal): string {
  const { http } = useSessionManager()
  const { resourceType, recordId, path, method } = mutation
  const isAmbiguous = code === 'not_found' && method === 'PATCH' && path.endsWith(recordId)
  const recordQuery = useRecordQuery({
    resourceType,
    id: isAmbiguous ? recordId : undefined,
    fetchRecord: () => http.get<Identified>(path),
  })

  if (code !== 'not_found') return code
  const doesRecordExist =
    isAmbiguous && recordQuery.fetchStatus === 'idle' && !hasErrorCode(recordQuery.error, code)
  return isCreate(mutation) || doesRecordExist ? 'reference_not_found' : code
}

/** The ways to get a refused mutation accepted, best first. */
export function listResolutions(
  queue: MutationQueue,
  mutation: QueuedMutation,
  code: string,
): Resolution[] {
  const retry = { label: 'Try again', onPress: () => queue.retry(mutation.id) }

  function offerEditor(label: string): Resolution[] {
    const editPath = getRecordType(mutation.resourceType).getEditPath?.(mutation.recordId)
    if (!editPath || !isFieldEdit(mutation)) return []
    return [{ label, onPress: () => router.push(editPath) }]
  }

  function offerRestoration(label: string, restoration: MutationInput | null): Resolution[] {
    if (!restoration) return [retry]
    return [{ label, onPress: () => queue.replaceRefused(mutation.id, restoration) }]
  }

  switch (code) {
    case 'booking_conflict':
      return [
        ...offerEditor('Change the time'),
        { label: 'Save anyway', onPress: () => queue.retry(mutation.id, { allow_conflict: true }) },
      ]
    case 'plan_limit_reached':
      return [{ label: 'See plans', onPress: () => router.push('/plan') }, retry]
    case 'not_found':
      return offerRestoration('Restore as new', buildRecordRestoration(mutation))
    case 'child_not_found':
      return offerRestoration('Add it back', buildChildRestoration(mutation))
    case 'record_locked':
      return [retry]
    default:
      return [...offerEditor('Edit'), retry]
  }
}
