import { randomUUID } from 'expo-crypto'

/** Records get their id on the device, so that later offline edits can refer to them. */
export function createId(): string {
  return randomUUID()
}
