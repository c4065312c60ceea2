import { z } from 'zod'

import type { Adapters, SecureStorage } from '@/adapters'
import { createId } from '@/offline/ids'

const DEVICE_ID_KEY = 'device-id'
const SESSION_KEY = 'session'
const REVOCATION_KEY = 'pending-revocation'

const storedSessionSchema = z.object({
  account: z.object({ id: z.string(), email: z.string() }),
  /** Null once the login has expired. */
  tokens: z.object({ access_token: z.string(), refresh_token: z.string() }).nullable(),
})

export type StoredSession = z.infer<typeof storedSessionSchema>
export type SessionAccount = StoredSession['account']
export type Tokens = NonNullable<StoredSession['tokens']>
export type SessionStorages = Pick<Adapters, 'keyValueStorage' | 'secureStorage'>

/** Returns this installation's id, and creates it on the first launch. */
export async function loadDeviceId({ keyValueStorage, secureStorage }: SessionStorages) {
  const storedId = await keyValueStorage.getItem(DEVICE_ID_KEY)
  if (storedId) return storedId

  // The iOS keychain outlives an uninstall, and a new installation must start signed out.
  await secureStorage.removeItem(SESSION_KEY)
  const deviceId = createId()
  await keyValueStorage.setItem(DEVICE_ID_KEY, deviceId)
  return deviceId
}

export async function readSession(storage: SecureStorage): Promise<StoredSession | null> {
  try {
    return storedSessionSchema.parse(JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'))
  } catch {
    // Absent or undecryptable, as after an Android backup is restored: the user signs in again.
    return null
  }
}

export function writeSession(storage: SecureStorage, session: StoredSession | null) {
  if (!session) return storage.removeItem(SESSION_KEY)
  return storage.setItem(SESSION_KEY, JSON.stringify(session))
}

/** The refresh token of a sign-out that has not reached the server yet. */
export function readPendingRevocation(storage: SecureStorage): Promise<string | null> {
  return storage.getItem(REVOCATION_KEY)
}

export function writePendingRevocation(storage: SecureStorage, refreshToken: string | null) {
  if (!refreshToken) return storage.removeItem(REVOCATION_KEY)
  return storage.setItem(REVOCATION_KEY, refreshToken)
}
