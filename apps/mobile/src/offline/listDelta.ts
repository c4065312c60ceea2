import type { Identified } from './patches'

/** What a list's changes route answers: every id of the list, and the records edited lately. */
export type ListDelta<Item> = { as_of: string; ids: string[]; items: Item[]; has_more: boolean }

/** Returns the current records, or null if `records` and `delta` together lack some. */
export function mergeListDelta<Item extends Identified>(
  records: Item[],
  delta: ListDelta<Item>,
): Item[] | null {
  if (delta.has_more) return null
  const recordsById = new Map([...records, ...delta.items].map((record) => [record.id, record]))
  const currentRecords = delta.ids.flatMap((id) => recordsById.get(id) ?? [])
  return currentRecords.length === delta.ids.length ? currentRecords : null
}
