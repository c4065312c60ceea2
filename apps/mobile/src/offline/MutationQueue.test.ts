import { makeBusiness, makeClient, makeInstant } from '@test/factories'
import { FakeApi } from '@test/fakeApi'
import {
  makeClientCreate,
  makeClientDelete,
  makeClientUpdate,
  QueueDevice,
} from '@test/queueDevice'

import { createId } from './ids'
import type { MutationInput } from './mutations'

const HOUR_MS = 3_600_000
const INVALID_NAME = 'x'.repeat(201)

let api: FakeApi
let device: QueueDevice

beforeEach(async () => {
  api = new FakeApi()
  api.insert('businesses', makeBusiness())
  device = await new QueueDevice(api).launch()
})

afterEach(() => {
  device.queue.stop()
  jest.useRealTimers()
})

function listClientNames() {
  return api.list('clients').map((client) => client.name)
}

function makeBookingCreate(clientId: string): MutationInput {
  const id = createId()
  const items = [{ name: 'Trial', duration_min: 60 }]
  return {
    method: 'POST',
    path: '/bookings',
    body: { id, client_id: clientId, start_at: makeInstant('10:00', 1), items },
    resourceType: 'bookings',
    recordId: id,
    change: { type: 'create', record: { id } },
    label: 'Book client',
  }
}

test('sends mutations in order', async () => {
  const create = makeClientCreate({ name: 'Dana' })
  device.queue.enqueue(create)
  device.queue.enqueue(makeClientUpdate(create.recordId, { name: 'Dana Reyes' }))

  await device.sync()

  expect(listClientNames()).toEqual(['Dana Reyes'])
})

test('sends a mutation that was queued before a restart', async () => {
  device.queue.enqueue(makeClientCreate({ name: 'Dana' }))

  await device.launch()
  await device.sync()

  expect(listClientNames()).toEqual(['Dana'])
})

test('a retry after a lost response replays the first answer', async () => {
  device.queue.enqueue(makeClientCreate({ name: 'Dana' }))
  device.network.lostResponseCount = 1
  await device.sync()

  await device.sync()

  expect(listClientNames()).toEqual(['Dana'])
  expect(device.queue.mutations).toEqual([])
})

test.each([
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
])('retries a %i with a doubling delay', async (status, code) => {
  jest.useFakeTimers()
  api.failRoute('POST /clients', status, code)
  device.queue.start()

  device.queue.enqueue(makeClientCreate({ name: 'Dana' }))
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 3_999)

  expect(api.requests).toHaveLength(3)
})

test('a mutation that keeps causing a 500 is set aside, and the next one is sent', async () => {
  jest.useFakeTimers()
  api.failRoute('PATCH /clients/:id', 500, 'internal_error')
  device.queue.enqueue(makeClientUpdate(createId(), { name: 'Noor' }))
  device.queue.enqueue(makeClientCreate({ name: 'Dana' }))

  device.queue.start()
  await jest.advanceTimersByTimeAsync(60_000)

  expect(listClientNames()).toEqual(['Dana'])
  expect(device.queue.mutations).toMatchObject([{ refusal: { code: 'internal_error' } }])
})

test('deleting a record that is already deleted succeeds', async () => {
  device.queue.enqueue(makeClientDelete(createId()))

  await device.sync()

  expect(device.queue.mutations).toEqual([])
})

test('waitUntilSynced resolves only once the record is on the server', async () => {
  const create = makeClientCreate({ name: 'Dana' })
  device.queue.enqueue(create)
  const namesWhenResolved = device.queue.waitUntilSynced(create.recordId).then(listClientNames)

  await device.sync()

  expect(await namesWhenResolved).toEqual(['Dana'])
})

test('reports a failed write to storage', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk full'))

  device.queue.enqueue(makeClientCreate({ name: 'Dana' }))
  await device.queue.waitUntilStored()

  expect(device.queue.store.getState().hasStorageError).toBe(true)
})

test('sets aside a stored queue of an unknown format version', async () => {
  const storedText = JSON.stringify({ version: 99 })
  await device.storage.setItem('account/account/queue', storedText)

  await device.launch()

  const [key = ''] = await device.storage.getAllKeys()
  expect(key).toContain('queue-unreadable')
  expect(await device.storage.getItem(key)).toBe(storedText)
})

describe('after a refused create', () => {
  let clientId: string

  beforeEach(async () => {
    const create = makeClientCreate({ name: INVALID_NAME, allergies: 'Latex' })
    clientId = create.recordId
    device.queue.enqueue(create)
    device.queue.enqueue(makeBookingCreate(clientId))
    await device.sync()
  })

  test('keeps it, and holds the mutation that refers to its record', () => {
    const refusalCodes = device.queue.mutations.map((mutation) => mutation.refusal?.code)

    expect(refusalCodes).toEqual(['validation_failed', undefined])
  })

  test('sends an independent mutation', async () => {
    device.queue.enqueue(makeClientCreate({ name: 'Noor' }))

    await device.sync()

    expect(listClientNames()).toEqual(['Noor'])
  })

  test('a correction merges into it and releases its dependents', async () => {
    device.queue.enqueue(makeClientUpdate(clientId, { name: 'Dana' }))

    await device.sync()

    expect(api.list('clients')).toMatchObject([{ name: 'Dana', allergies: 'Latex' }])
    expect(api.list('bookings')).toHaveLength(1)
  })

  test('discarding it discards its dependents', () => {
    device.queue.discard(device.queue.mutations[0]?.id ?? '')

    expect(device.queue.mutations).toEqual([])
  })

  test('deleting its record empties the queue', async () => {
    device.queue.enqueue(makeClientDelete(clientId))

    await device.sync()

    expect(device.queue.mutations).toEqual([])
  })
})

test('a correction that was queued before the refusal resolves it', async () => {
  const create = makeClientCreate({ name: INVALID_NAME })
  device.queue.enqueue(create)
  device.queue.enqueue(makeClientUpdate(create.recordId, { name: 'Dana' }))

  await device.sync()

  expect(listClientNames()).toEqual(['Dana'])
})

test('discarding a refused update releases its dependents', async () => {
  const client = api.insert('clients', makeClient())
  device.queue.enqueue(makeClientUpdate(client.id, { name: INVALID_NAME }))
  device.queue.enqueue(makeBookingCreate(client.id))
  await device.sync()

  device.queue.discard(device.queue.mutations[0]?.id ?? '')
  await device.sync()

  expect(api.list('bookings')).toHaveLength(1)
})

describe('Mutation-Age-Ms', () => {
  beforeEach(() => device.queue.enqueue(makeClientCreate({ name: 'Dana' })))

  async function getSentAgeMs() {
    await device.sync()
    return Number(api.requests[0]?.headers['mutation-age-ms'])
  }

  test('includes the time that the app was closed', async () => {
    await device.launch()
    device.wallMs += HOUR_MS

    expect(await getSentAgeMs()).toBe(HOUR_MS)
  })

  test('is unaffected by setting the clock back', async () => {
    device.advanceTime(5_000)
    device.wallMs -= HOUR_MS

    expect(await getSentAgeMs()).toBe(5_000)
  })

  test('is never negative after a restart', async () => {
    await device.launch()
    device.wallMs -= HOUR_MS

    expect(await getSentAgeMs()).toBe(0)
  })
})
