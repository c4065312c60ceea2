import type { Identified } from './patches'

/** What a list's changes route answers. */
export type ListDelta<Item> = {
  as_of: string
  items: Item[]
  removed_ids: string[]
  total_count: number
  has_more: boolean
}

/**
 * Returns the current records, or null if the list must be fetched again: `delta` is truncated, or
 * the result differs in length from the server's list, as it can after a restore from a backup.
 */
export function mergeListDelta<Item extends Identified>(
  records: Item[],
  delta: ListDelta<Item>,
): Item[] | null {
  if (delta.has_more) return null
  const recordsById = new Map(records.map((record) => [record.id, record]))
  for (const id of delta.removed_ids) recordsById.delete(id)
  for (const item of delta.items) recordsById.set(item.id, item)
  return recordsById.size === delta.total_count ? [...recordsById.values()] : null
}
