import { useAccountData } from './AccountDataContext'
import type { Fields, Identified } from './patches'
import { listChanges, resolveRecord } from './snapshots'

type Edit = {
  id: string
  /** Names the edit on the sync screen. */
  label: string
}

/** Returns a function that reads a record from the cache, with queued edits applied. */
export function useFindRecord<Item extends Identified>(resourceType: string) {
  const { queue, queryClient } = useAccountData()
  return (id: string) => {
    const { syncedChanges, mutations } = queue.store.getState()
    const changes = listChanges([...syncedChanges, ...mutations])
    return resolveRecord(queryClient, id, { resourceType, changes }) as Item | undefined
  }
}

/**
 * The queued edits of the REST collection at `path`. Each shows at once and works offline.
 * `childKeys` names the fields that hold child rows.
 */
export function useRecordEdits<
  Item extends Identified,
  CreateBody extends object,
  UpdateBody extends object,
>(resourceType: string, path: string, childKeys: readonly string[] = []) {
  const { queue } = useAccountData()
  const findRecord = useFindRecord<Item>(resourceType)

  return {
    /** `record` is what screens show until the server answers. */
    create({ body, record, label }: { body: CreateBody; record: Item; label: string }) {
      queue.enqueue({
        method: 'POST',
        path,
        body: { ...body, id: record.id },
        resourceType,
        recordId: record.id,
        change: { type: 'create', record },
        childKeys,
        label,
      })
    },

    /** `fields` are shown besides `patch`: values that the server derives from it. */
    update(edit: Edit & { patch: UpdateBody; fields?: Fields; baseRecord?: Item }) {
      const { id, patch, fields, label, baseRecord = findRecord(id) } = edit
      if (Object.values(patch).every((value) => value === undefined)) return
      queue.enqueue({
        method: 'PATCH',
        path: `${path}/${id}`,
        body: patch as Fields,
        resourceType,
        recordId: id,
        change: { type: 'update', fields: { ...patch, ...fields } },
        childKeys,
        baseRecord,
        label,
      })
    },

    remove({ id, label }: Edit) {
      queue.enqueue({
        method: 'DELETE',
        path: `${path}/${id}`,
        resourceType,
        recordId: id,
        change: { type: 'delete' },
        label,
      })
    },

    /** Queues `POST <path>/<id>/<action>`. `fields` are the values that the action sets. */
    runAction(edit: Edit & { action: string; body?: Fields; fields: Partial<Item> }) {
      const { id, action, body, fields, label } = edit
      queue.enqueue({
        method: 'POST',
        path: `${path}/${id}/${action}`,
        body,
        resourceType,
        recordId: id,
        change: { type: 'update', fields },
        label,
      })
    },
  }
}
