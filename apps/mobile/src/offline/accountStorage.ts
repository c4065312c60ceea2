import type { KeyValueStorage } from '@/adapters'

export type AccountStorage = KeyValueStorage & {
  /** Ignores later writes, such as that of a request still in flight at sign-out. */
  close: () => void
  erase: () => Promise<void>
}

/** The part of `storage` that belongs to one account. */
export function createAccountStorage(storage: KeyValueStorage, accountId: string): AccountStorage {
  const prefix = `account/${accountId}/`
  let isClosed = false

  const removeItem = (key: string) => storage.removeItem(prefix + key)
  const getAllKeys = async () =>
    (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (!isClosed) await storage.setItem(prefix + key, value)
    },
    removeItem,
    getAllKeys,
    close: () => {
      isClosed = true
    },
    erase: async () => {
      await Promise.all((await getAllKeys()).map(removeItem))
    },
  }
}
