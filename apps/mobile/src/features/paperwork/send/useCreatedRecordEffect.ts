import { useEffect, useRef } from 'react'

/** Calls `onCreated` once for each record that joins `records` after the first render. */
export function useCreatedRecordEffect<Item extends { id: string }>(
  records: Item[],
  onCreated: (record: Item) => void,
): void {
  const knownIds = useRef(new Set(records.map(({ id }) => id)))

  useEffect(() => {
    for (const record of records.filter(({ id }) => !knownIds.current.has(id))) {
      knownIds.current.add(record.id)
      onCreated(record)
    }
  })
}
