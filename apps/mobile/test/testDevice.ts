import type { Adapters } from '@/adapters'
import type { Business } from '@/api/generated'
import { loadDeviceId, writeSession } from '@/session/sessionStorage'

import { makeBusiness } from './factories'
import { createFakeAdapters } from './fakeAdapters'
import { FakeApi, FakeNetwork } from './fakeApi'

export const TEST_USER = { email: 'maren@example.com', password: 'correct horse battery' }

export type TestDevice = { api: FakeApi; network: FakeNetwork; adapters: Adapters }

export type DeviceOptions = {
  /** Adds records before the first request. */
  seed?: (api: FakeApi) => unknown
  /** Overrides of the business, or null for an account before setup. */
  business?: Partial<Business> | null
  isSignedIn?: boolean
  adapters?: Partial<Adapters>
  /** The server of another device, to share its records. */
  api?: FakeApi
}

function createFakeApi(business: DeviceOptions['business']): FakeApi {
  const api = new FakeApi()
  if (business !== null) api.insert('businesses', makeBusiness(business))
  return api
}

/** A phone's adapters and stored login, connected to a fake server. */
export async function createTestDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const { api = createFakeApi(options.business), isSignedIn = true } = options
  const user = api.accounts.findUser(TEST_USER.email) ?? api.accounts.addUser(TEST_USER)
  options.seed?.(api)

  const network = new FakeNetwork(api)
  const adapters = { ...createFakeAdapters(network), ...options.adapters }
  await loadDeviceId(adapters)
  if (isSignedIn) {
    const account = { id: user.id, email: user.email }
    await writeSession(adapters.secureStorage, { account, tokens: api.accounts.createLogin(user) })
  }
  return { api, network, adapters }
}
