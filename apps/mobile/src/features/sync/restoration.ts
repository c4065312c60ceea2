import type { MutationInput, QueuedMutation } from '@/offline/mutations'
import { applyPatch, type Fields, type Identified } from '@/offline/patches'

import { getRecordType } from './recordTypes'

function getEditedRecord({ baseRecord, change, childKeys }: QueuedMutation) {
  if (!baseRecord || change?.type !== 'update') return null
  return applyPatch(baseRecord as Identified & Fields, change.fields, childKeys)
}

/** Turns a PATCH of a record deleted elsewhere into a create of that record, edit included. */
export function buildRecordRestoration(mutation: QueuedMutation): MutationInput | null {
  const { resourceType, recordId, path, childKeys, label } = mutation
  const record = getEditedRecord(mutation)
  const createSchema = getRecordType(resourceType).createSchema
  if (!record || !createSchema || !path.endsWith(`/${recordId}`)) return null

  // The id is kept, so that queued edits that refer to the record stay valid.
  const bodyEntries = Object.entries(record).filter(([key]) => key in createSchema.shape)
  return {
    method: 'POST',
    path: path.replace(`/${recordId}`, ''),
    body: Object.fromEntries(bodyEntries),
    resourceType,
    recordId,
    change: { type: 'create', record },
    childKeys,
    label,
  }
}

/** Completes each changed child row of a PATCH, so that one deleted elsewhere is added again. */
export function buildChildRestoration(mutation: QueuedMutation): MutationInput | null {
  const record = getEditedRecord(mutation)
  if (!record) return null

  const body = { ...mutation.body }
  for (const childKey of (mutation.childKeys ?? []).filter((key) => key in body)) {
    const fullRows = record[childKey] as Identified[]
    body[childKey] = (body[childKey] as Identified[]).map((row) => ({
      ...fullRows.find(({ id }) => id === row.id),
      ...row,
    }))
  }
  return { ...mutation, body }
}
