import type { ErrorDetails } from '@/api/ApiError'

import { applyPatch, mergePatches, type Fields, type Identified } from './patches'

/** What screens show for a record until the server's version of it has been fetched. */
export type RecordChange =
  { type: 'create'; record: Identified } | { type: 'update'; fields: Fields } | { type: 'delete' }

/** Plain JSON, because it is stored. Changing it needs a new QUEUE_FORMAT_VERSION. */
export type MutationInput = {
  method: 'POST' | 'PATCH' | 'PUT' | 'DELETE'
  path: string
  body?: Fields
  /** The table name, as in socket events. */
  resourceType: string
  recordId: string
  change?: RecordChange
  /** The keys of `body` and `change` that hold child rows. */
  childKeys?: readonly string[]
  /** The record before this edit, to restore it from if it was deleted elsewhere. */
  baseRecord?: Identified
  /** Names the edit on the sync screen: 'Edit Dana Reyes'. */
  label: string
}

export type Refusal = { code: string; details: ErrorDetails }

export type QueuedMutation = MutationInput & {
  /** Also the Idempotency-Key. */
  id: string
  /** A reading of the queue's clock, not an epoch time. */
  editedAtMs: number
  refusal?: Refusal
}

export function isCreate(mutation: MutationInput): boolean {
  return mutation.change?.type === 'create'
}

/** Whether the mutation carries typed values, as opposed to an action or a deletion. */
export function isFieldEdit(mutation: MutationInput): boolean {
  return isCreate(mutation) || mutation.method === 'PATCH'
}

export function refersToRecord(mutation: MutationInput, recordId: string): boolean {
  return (
    mutation.recordId === recordId ||
    mutation.path.includes(recordId) ||
    JSON.stringify(mutation.body ?? {}).includes(recordId)
  )
}

/** Lists `root` and the later mutations that depend on it, directly or through another. */
function listWithDependents(mutations: QueuedMutation[], root: QueuedMutation) {
  const group = [root]
  for (const mutation of mutations.slice(mutations.indexOf(root) + 1)) {
    if (group.some(({ recordId }) => refersToRecord(mutation, recordId))) group.push(mutation)
  }
  return group
}

/** Lists, in order, the mutations that are neither refused nor dependent on a refused one. */
export function listSendable(mutations: QueuedMutation[]): QueuedMutation[] {
  const blocked = mutations
    .filter((mutation) => mutation.refusal)
    .flatMap((refused) => listWithDependents(mutations, refused))
  return mutations.filter((mutation) => !blocked.includes(mutation))
}

/** Discarding a create also discards its dependents, which refer to a record that won't exist. */
export function listDiscardedWith(mutations: QueuedMutation[], root: QueuedMutation) {
  const group = [root]
  for (const mutation of mutations.slice(mutations.indexOf(root) + 1)) {
    if (group.some((member) => isCreate(member) && refersToRecord(mutation, member.recordId))) {
      group.push(mutation)
    }
  }
  return group
}

function mergeCorrection(refused: QueuedMutation, correction: QueuedMutation): QueuedMutation {
  const childKeys = correction.childKeys ?? []
  const fields = correction.change?.type === 'update' ? correction.change.fields : {}
  const merged = { ...refused, childKeys, editedAtMs: correction.editedAtMs, refusal: undefined }

  if (refused.change?.type === 'create') {
    return {
      ...merged,
      body: applyPatch(refused.body ?? {}, correction.body ?? {}, childKeys),
      change: { type: 'create', record: applyPatch(refused.change.record, fields, childKeys) },
    }
  }
  const refusedFields = refused.change?.type === 'update' ? refused.change.fields : {}
  return {
    ...merged,
    body: mergePatches(refused.body ?? {}, correction.body ?? {}, childKeys),
    change: { type: 'update', fields: mergePatches(refusedFields, fields, childKeys) },
  }
}

/**
 * Merges the later PATCHes of a record into its refused create or PATCH, which is then sent again.
 * It moves to the end with its dependents, since a correction may refer to a newer record.
 */
export function mergeCorrections(mutations: QueuedMutation[], recordId: string): QueuedMutation[] {
  const refused = mutations.find(
    (mutation) => mutation.recordId === recordId && mutation.refusal && isFieldEdit(mutation),
  )
  if (!refused) return mutations

  const dependents = listWithDependents(mutations, refused).slice(1)
  const corrections = dependents.filter(
    (mutation) =>
      mutation.recordId === recordId &&
      mutation.method === 'PATCH' &&
      (isCreate(refused) || mutation.path === refused.path),
  )
  if (corrections.length === 0) return mutations

  return [
    ...mutations.filter((mutation) => mutation !== refused && !dependents.includes(mutation)),
    corrections.reduce(mergeCorrection, refused),
    ...dependents.filter((mutation) => !corrections.includes(mutation)),
  ]
}

/** Appends `mutation`. Deleting a record supersedes its refused edits, and a PATCH corrects them. */
export function appendMutation(mutations: QueuedMutation[], mutation: QueuedMutation) {
  const { recordId } = mutation
  const refused = mutations.find((queued) => queued.recordId === recordId && queued.refusal)
  if (!refused || mutation.change?.type !== 'delete') {
    return mergeCorrections([...mutations, mutation], recordId)
  }
  const superseded = listDiscardedWith(mutations, refused)
  return [...mutations.filter((queued) => !superseded.includes(queued)), mutation]
}
