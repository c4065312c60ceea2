import fc from 'fast-check'

import { makeBusiness, makeClient } from '@test/factories'
import { FakeApi } from '@test/fakeApi'
import { makeClientCreate, makeClientUpdate, QueueDevice } from '@test/queueDevice'

import { applyChanges, listChanges, type Snapshot } from './snapshots'

const SEED = 20270612
const YEAR_MS = 365 * 86_400_000
const FIELD_NAMES = ['allergies', 'skin_notes', 'private_notes'] as const

type Replica = { device: QueueDevice; snapshot: Snapshot }

const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit' as const),
      recordIndex: fc.nat(),
      fieldName: fc.constantFrom(...FIELD_NAMES),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom(
        ...(['create', 'sync', 'loseResponse', 'failSync', 'fetch', 'restart'] as const),
      ),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('setClockBack' as const),
      offsetMs: fc.integer({ min: 1, max: YEAR_MS }),
    }),
  },
)

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0 as const, 1 as const),
  delayMs: fc.integer({ min: 1, max: 3_600_000 }),
  action: actionArbitrary,
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function listVisibleRecords({ device, snapshot }: Replica) {
  const { syncedChanges, mutations } = device.queue.store.getState()
  const changes = listChanges([...syncedChanges, ...mutations])
  return applyChanges(snapshot, { resourceType: 'clients', changes })
}

function fetchSnapshot(api: FakeApi, replica: Replica) {
  const { syncCount } = replica.device.queue.store.getState()
  replica.snapshot = { records: api.list('clients'), syncCount }
}

async function createReplica(api: FakeApi, clockOffsetMs: number): Promise<Replica> {
  const device = new QueueDevice(api)
  device.wallMs = clockOffsetMs
  return { device: await device.launch(), snapshot: { records: api.list('clients'), syncCount: 0 } }
}

/** Runs `steps`, lets both devices finish syncing, and returns each field's latest edit by id. */
async function runSteps(api: FakeApi, replicas: [Replica, Replica], steps: Step[]) {
  const expectedById = new Map(api.list('clients').map(({ id }) => [id, { id }]))
  let nowMs = 0
  api.getNowMs = () => nowMs

  for (const [stepIndex, { deviceIndex, delayMs, action }] of steps.entries()) {
    nowMs += delayMs
    replicas.forEach(({ device }) => device.advanceTime(delayMs))
    const replica = replicas[deviceIndex]
    const { device } = replica

    switch (action.type) {
      case 'create': {
        const create = makeClientCreate({ name: `Client ${stepIndex}` })
        device.queue.enqueue(create)
        expectedById.set(create.recordId, { id: create.recordId })
        break
      }
      case 'edit': {
        const ids = listVisibleRecords(replica).map(({ id }) => id)
        const id = ids[action.recordIndex % ids.length] ?? ''
        const patch = { [action.fieldName]: `Value ${stepIndex}` }
        device.queue.enqueue(makeClientUpdate(id, patch))
        expectedById.set(id, { ...expectedById.get(id), ...patch, id })
        expect(listVisibleRecords(replica).find((record) => record.id === id)).toMatchObject(patch)
        break
      }
      case 'sync':
      case 'loseResponse':
      case 'failSync':
        device.network.isOnline = action.type !== 'failSync'
        device.network.lostResponseCount = action.type === 'loseResponse' ? 1 : 0
        await device.sync()
        break
      case 'fetch':
        fetchSnapshot(api, replica)
        break
      case 'restart':
        await device.launch()
        break
      case 'setClockBack':
        device.wallMs -= action.offsetMs
        // The app records its clock whenever it enters or leaves the foreground.
        device.queue.recordClock()
        break
    }
    await device.queue.waitUntilStored()
  }

  for (const { device } of replicas) {
    device.network.isOnline = true
    device.network.lostResponseCount = 0
    await device.sync()
  }
  replicas.forEach((replica) => fetchSnapshot(api, replica))
  return expectedById
}

test('two devices converge on the latest edit of each field', async () => {
  const clockOffsetArbitrary = fc.integer({ min: -YEAR_MS, max: YEAR_MS })
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    clockOffsetArbitrary,
    clockOffsetArbitrary,
    async (steps, firstOffsetMs, secondOffsetMs) => {
      const api = new FakeApi()
      api.insert('businesses', makeBusiness({ plan: 'pro' }))
      api.insert('clients', makeClient())
      const first = await createReplica(api, firstOffsetMs)
      const second = await createReplica(api, secondOffsetMs)

      const expectedById = await runSteps(api, [first, second], steps)

      const clients = api.list('clients')
      expect(clients).toHaveLength(expectedById.size)
      expect(clients).toMatchObject(clients.map(({ id }) => expectedById.get(id)))
      for (const replica of [first, second]) {
        expect(replica.device.queue.mutations).toEqual([])
        expect(listVisibleRecords(replica)).toEqual(clients)
      }
    },
  )

  await fc.assert(property, { seed: SEED, numRuns: 200 })
})
