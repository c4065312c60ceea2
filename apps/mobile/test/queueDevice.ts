import { buildClient } from '@/api/clients'
import type { ClientCreate, ClientUpdate } from '@/api/generated'
import { createAuthenticatedHttp } from '@/api/http'
import { createAccountStorage, type AccountStorage } from '@/offline/accountStorage'
import { createId } from '@/offline/ids'
import { MutationQueue } from '@/offline/MutationQueue'
import type { MutationInput } from '@/offline/mutations'

import { createMemoryStorage } from './fakeAdapters'
import { FAKE_API_URL, FakeNetwork, type FakeApi } from './fakeApi'

/** A device reduced to its mutation queue, with clocks that the test sets. */
export class QueueDevice {
  readonly network: FakeNetwork
  readonly storage = createMemoryStorage()
  wallMs = 0
  monotonicMs = 0
  queue!: MutationQueue
  private readonly deviceId = createId()
  private readonly accessToken: string
  private accountStorage?: AccountStorage

  constructor(api: FakeApi) {
    this.network = new FakeNetwork(api)
    const user = api.accounts.addUser({ email: 'maren@example.com' })
    this.accessToken = api.accounts.createLogin(user).access_token
  }

  /** Starts the app, or starts it again with nothing but its storage. The queue is stopped. */
  async launch(): Promise<this> {
    await this.queue?.waitUntilStored()
    this.accountStorage?.close()
    this.accountStorage = createAccountStorage(this.storage, 'account')
    this.monotonicMs = 0
    this.queue = await MutationQueue.open({
      storage: this.accountStorage,
      time: { getWallMs: () => this.wallMs, getMonotonicMs: () => this.monotonicMs },
      http: createAuthenticatedHttp(
        { apiUrl: FAKE_API_URL, adapter: this.network.httpAdapter },
        {
          getDeviceId: () => this.deviceId,
          getAccessToken: () => this.accessToken,
          refreshTokens: async () => undefined,
        },
      ),
    })
    return this
  }

  advanceTime(durationMs: number): void {
    this.wallMs += durationMs
    this.monotonicMs += durationMs
  }

  /** One attempt to send the queue, with no retry timer left behind. */
  async sync(): Promise<void> {
    this.queue.start()
    await this.queue.flush()
    this.queue.stop()
  }
}

export function makeClientCreate(values: ClientCreate): MutationInput {
  const record = buildClient(values)
  return {
    method: 'POST',
    path: '/clients',
    body: { ...values, id: record.id },
    resourceType: 'clients',
    recordId: record.id,
    change: { type: 'create', record },
    label: `Add ${values.name}`,
  }
}

export function makeClientUpdate(clientId: string, patch: ClientUpdate): MutationInput {
  return {
    method: 'PATCH',
    path: `/clients/${clientId}`,
    body: patch,
    resourceType: 'clients',
    recordId: clientId,
    change: { type: 'update', fields: patch },
    label: 'Edit client',
  }
}

export function makeClientDelete(clientId: string): MutationInput {
  return {
    method: 'DELETE',
    path: `/clients/${clientId}`,
    resourceType: 'clients',
    recordId: clientId,
    change: { type: 'delete' },
    label: 'Delete client',
  }
}
