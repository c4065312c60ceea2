import type { KeyValueStorage } from '@/adapters'
import type { PhotoTarget } from '@/api/photos'

const STORAGE_KEY = 'pending-capture'

/** Android may end the app while the camera is open, so the target is stored first. */
export function savePendingCapture(storage: KeyValueStorage, target: PhotoTarget): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(target))
}

export async function readPendingCapture(storage: KeyValueStorage): Promise<PhotoTarget | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as PhotoTarget | null
}

export function clearPendingCapture(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY)
}
