import type { InfiniteData, QueryClient } from '@tanstack/react-query'

import { isFieldEdit, type QueuedMutation } from './mutations'
import { applyPatch, type Fields, type Identified } from './patches'
import type { SyncedChange } from './queueStorage'

/**
 * Records as the server sent them. `syncCount` is the queue's count when the request began: a
 * change with a higher sequence may be missing from `records`, and is applied on top.
 */
export type Snapshot<Item = Identified> = {
  records: Item[]
  syncCount: number
  nextCursor?: string | null
  /** The server's time of the response, for a list that has `fetchDelta`. */
  asOf?: string
}

export type SnapshotKind = 'record' | 'list' | 'pages'

/** Maps a field that embeds another record to that record's resource type. */
export type Embeds = Record<string, string>

export type LocalChanges = { resourceType: string; embeds?: Embeds; changes: SyncedChange[] }

export function createSnapshotKey(resourceType: string, kind: SnapshotKind, params: unknown) {
  return ['snapshot', resourceType, kind, params ?? null] as const
}

/** Lists accepted changes, then queued ones. Refused typed values stay visible, to be corrected. */
export function listChanges(entries: (SyncedChange | QueuedMutation)[]): SyncedChange[] {
  return entries.flatMap((entry) => {
    if ('sequence' in entry) return [entry]
    return entry.refusal && !isFieldEdit(entry) ? [] : [{ ...entry, sequence: Infinity }]
  })
}

/** Lists the cached snapshots of `resourceType`, oldest first. */
export function listCachedSnapshots(queryClient: QueryClient, resourceType: string) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['snapshot', resourceType] })
    .flatMap(({ queryKey, state }) => {
      const data = state.data as Snapshot | InfiniteData<Snapshot> | undefined
      const snapshots = data && 'pages' in data ? data.pages : data ? [data] : []
      // A time in the future means that the clock was set back since; that data is not the newest.
      const updatedAt = state.dataUpdatedAt > Date.now() ? 1 : state.dataUpdatedAt
      const recordId = queryKey[2] === 'record' ? queryKey[3] : null
      return snapshots.map((snapshot) => ({
        ...snapshot,
        recordId,
        updatedAt,
      }))
    })
    .sort((left, right) => left.updatedAt - right.updatedAt)
}

/** Returns the newest cached version of one record, as a snapshot of one record or none. */
function findCachedRecord(queryClient: QueryClient, resourceType: string, id: string) {
  let found: Snapshot = { records: [], syncCount: 0 }
  for (const snapshot of listCachedSnapshots(queryClient, resourceType)) {
    const record = snapshot.records.find((candidate) => candidate.id === id)
    if (!record && snapshot.recordId !== id) continue
    // A list may carry fewer fields than the record's own route, so versions are merged.
    const records = record ? [{ ...found.records[0], ...record }] : []
    found = { records, syncCount: snapshot.syncCount }
  }
  return found
}

function applyChange(record: Identified | undefined, { change, childKeys }: SyncedChange) {
  switch (change?.type) {
    case 'create':
      // After a lost response the server's version arrives while the create is still queued.
      return record ?? change.record
    case 'replace':
      return { ...record, ...change.record }
    case 'update':
      return record && applyPatch(record, change.fields, childKeys)
    case 'delete':
      return undefined
    case undefined:
      return record
  }
}

function applyEmbeddedChanges(record: Identified, embeds: Embeds, changes: SyncedChange[]) {
  let result: Identified & Fields = record
  for (const [field, embeddedType] of Object.entries(embeds)) {
    for (const change of changes) {
      const embedded = result[field] as Identified | null | undefined
      if (change.resourceType !== embeddedType || change.recordId !== embedded?.id) continue
      result = { ...result, [field]: applyChange(embedded, change) ?? embedded }
    }
  }
  return result
}

/** Returns the records of `snapshot` with the changes that it does not hold yet. */
export function applyChanges(snapshot: Snapshot, local: LocalChanges): Identified[] {
  const newChanges = local.changes.filter(({ sequence }) => sequence > snapshot.syncCount)
  if (newChanges.length === 0) return snapshot.records

  const recordsById = new Map(snapshot.records.map((record) => [record.id, record]))
  for (const change of newChanges) {
    if (change.resourceType !== local.resourceType) continue
    const record = applyChange(recordsById.get(change.recordId), change)
    if (record) recordsById.set(change.recordId, record)
    else recordsById.delete(change.recordId)
  }
  return [...recordsById.values()].map((record) =>
    applyEmbeddedChanges(record, local.embeds ?? {}, newChanges),
  )
}

export function resolveRecord(queryClient: QueryClient, id: string, local: LocalChanges) {
  const snapshot = findCachedRecord(queryClient, local.resourceType, id)
  return applyChanges(snapshot, local).find((record) => record.id === id)
}

/**
 * Merges `snapshots`, where later ones win, and applies the changes. Records with a queued update
 * are added from the cache, since the update may have moved them into the list.
 */
export function resolveRecords(
  queryClient: QueryClient,
  snapshots: Snapshot[],
  local: LocalChanges,
) {
  const updatedRecords = local.changes
    .filter(({ resourceType }) => resourceType === local.resourceType)
    .filter(({ sequence, change }) => sequence === Infinity && change?.type === 'update')
    .flatMap(({ recordId }) => resolveRecord(queryClient, recordId, local) ?? [])
  const records = snapshots.flatMap((snapshot) => applyChanges(snapshot, local))
  const recordsById = new Map([...records, ...updatedRecords].map((record) => [record.id, record]))
  return [...recordsById.values()]
}
