import type { AxiosInstance } from 'axios'
import { createStore, type StoreApi } from 'zustand'

import type { KeyValueStorage } from '@/adapters'
import { toApiError, type ApiError } from '@/api/ApiError'

import { getBackoffDelayMs } from './backoff'
import { createId } from './ids'
import {
  appendMutation,
  isCreate,
  listDiscardedWith,
  listSendable,
  mergeCorrections,
  type MutationInput,
  type QueuedMutation,
} from './mutations'
import type { Fields, Identified } from './patches'
import { QueueClock, SYSTEM_TIME, type TimeSource } from './QueueClock'
import { readQueue, writeQueue, type StoredQueue, type SyncedChange } from './queueStorage'

const MAX_SYNCED_CHANGE_COUNT = 100
// After this many 500s for one mutation it counts as refused, so that it cannot block the rest.
const MAX_SERVER_ERROR_COUNT = 6

export type QueueState = Omit<StoredQueue, 'clock'> & {
  /** The transient error of the last attempt, or null if it reached the server. */
  sendError: ApiError | null
  hasStorageError: boolean
}

type QueueOptions = {
  http: AxiosInstance
  storage: KeyValueStorage
  /** Called when the server has accepted or refused a mutation. */
  onSettled?: (mutation: QueuedMutation) => void
  time?: TimeSource
}

/** The stored, ordered queue that every edit goes through. It sends one mutation at a time. */
export class MutationQueue {
  readonly store: StoreApi<QueueState>
  private readonly clock: QueueClock
  private isRunning = false
  private activeFlush: Promise<void> | null = null
  private lastWrite = Promise.resolve()
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private failureCount = 0
  private serverErrorCount = 0

  static async open(options: QueueOptions): Promise<MutationQueue> {
    return new MutationQueue(options, await readQueue(options.storage))
  }

  private constructor(
    private readonly options: QueueOptions,
    { clock, ...stored }: StoredQueue,
  ) {
    this.clock = new QueueClock(options.time ?? SYSTEM_TIME, clock)
    this.store = createStore<QueueState>(() => ({
      ...stored,
      sendError: null,
      hasStorageError: false,
    }))
  }

  get mutations(): QueuedMutation[] {
    return this.store.getState().mutations
  }

  /** Sends mutations automatically from now on. */
  start(): void {
    this.isRunning = true
    void this.flush()
  }

  stop(): void {
    this.isRunning = false
    clearTimeout(this.retryTimer)
  }

  enqueue(input: MutationInput): void {
    this.setMutations(appendMutation(this.mutations, this.createMutation(input)))
  }

  /** Sends a refused mutation again, with `extraFields` added to its body. */
  retry(mutationId: string, extraFields?: Fields): void {
    this.replace(mutationId, (mutation) => ({
      ...mutation,
      body: extraFields ? { ...mutation.body, ...extraFields } : mutation.body,
      refusal: undefined,
    }))
  }

  /** Puts `input` at the queue position of a refused mutation. */
  replaceRefused(mutationId: string, input: MutationInput): void {
    this.replace(mutationId, () => this.createMutation(input))
  }

  discard(mutationId: string): void {
    const root = this.mutations.find(({ id }) => id === mutationId)
    if (!root) return
    const discarded = listDiscardedWith(this.mutations, root)
    this.setMutations(this.mutations.filter((mutation) => !discarded.includes(mutation)))
  }

  /** Sends until no mutation is sendable or one fails transiently. It never rejects. */
  flush(): Promise<void> {
    clearTimeout(this.retryTimer)
    this.activeFlush ??= this.sendAll()
    return this.activeFlush
  }

  hasUnsyncedCreate(recordId: string): boolean {
    return this.mutations.some((mutation) => mutation.recordId === recordId && isCreate(mutation))
  }

  /** Resolves once no mutation of `recordId` is queued, because each was accepted or discarded. */
  waitUntilSynced(recordId: string): Promise<void> {
    const isSynced = () => this.mutations.every((mutation) => mutation.recordId !== recordId)
    if (isSynced()) return Promise.resolve()
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        if (!isSynced()) return
        unsubscribe()
        resolve()
      })
    })
  }

  /** Stores a clock reading, so that a wall clock that was set back costs no time at a restart. */
  recordClock(): void {
    if (this.mutations.length > 0) this.update({})
  }

  /** Resolves once every change so far has been written to storage, or has failed to be. */
  waitUntilStored(): Promise<void> {
    return this.lastWrite
  }

  private createMutation(input: MutationInput): QueuedMutation {
    // The JSON round trip drops undefined fields, so a mutation reads the same after a restart.
    const storedInput = JSON.parse(JSON.stringify(input)) as MutationInput
    const editedAtMs = this.clock.readElapsedMs()
    return { ...storedInput, id: createId(), editedAtMs, refusal: undefined }
  }

  private replace(mutationId: string, getNext: (mutation: QueuedMutation) => QueuedMutation) {
    this.setMutations(
      this.mutations.map((mutation) => (mutation.id === mutationId ? getNext(mutation) : mutation)),
    )
  }

  private setMutations(mutations: QueuedMutation[]): void {
    this.update({ mutations })
    if (this.isRunning) void this.flush()
  }

  private update(changes: Partial<QueueState>): void {
    this.store.setState(changes)
    this.lastWrite = this.lastWrite.then(() => this.writeState())
  }

  private async writeState(): Promise<void> {
    const { mutations, syncedChanges, syncCount, hasStorageError } = this.store.getState()
    try {
      const clock = this.clock.readState()
      await writeQueue(this.options.storage, { mutations, syncedChanges, syncCount, clock })
      if (hasStorageError) this.store.setState({ hasStorageError: false })
    } catch {
      this.store.setState({ hasStorageError: true })
    }
  }

  private async sendAll(): Promise<void> {
    let canContinue = true
    while (canContinue) {
      // A restart must find the mutation and its idempotency key, so it is stored before it is sent.
      await this.lastWrite
      const [mutation] = listSendable(this.mutations)
      canContinue = this.isRunning && mutation !== undefined && (await this.send(mutation))
    }
    this.activeFlush = null
  }

  /** Returns false after a transient failure. */
  private async send(mutation: QueuedMutation): Promise<boolean> {
    const ageMs = Math.round(this.clock.readElapsedMs() - mutation.editedAtMs)
    try {
      const response = await this.options.http.request<unknown>({
        method: mutation.method,
        url: mutation.path,
        data: mutation.body,
        headers: { 'Idempotency-Key': mutation.id, 'Mutation-Age-Ms': String(ageMs) },
      })
      this.markAccepted(mutation, response.data)
    } catch (caught) {
      const error = toApiError(caught)
      if (error.status === 500) this.serverErrorCount += 1
      if (error.isTransient && this.serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        this.scheduleRetry(error)
        return false
      }
      const isAlreadyDeleted = mutation.method === 'DELETE' && error.code === 'not_found'
      if (isAlreadyDeleted) this.markAccepted(mutation, null)
      else this.markRefused(mutation, error)
    }
    this.failureCount = 0
    this.serverErrorCount = 0
    this.options.onSettled?.(mutation)
    return true
  }

  private scheduleRetry(error: ApiError): void {
    this.failureCount += 1
    this.update({ sendError: error })
    if (!this.isRunning) return
    this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelayMs(this.failureCount))
  }

  private markAccepted(mutation: QueuedMutation, responseBody: unknown): void {
    const { syncedChanges, syncCount } = this.store.getState()
    const { resourceType, recordId, childKeys } = mutation
    const record = responseBody as Identified | null
    const syncedChange: SyncedChange = {
      sequence: syncCount + 1,
      resourceType,
      recordId,
      childKeys,
      change: record?.id === recordId ? { type: 'replace', record } : mutation.change,
    }
    this.update({
      mutations: this.mutations.filter(({ id }) => id !== mutation.id),
      syncedChanges: [...syncedChanges, syncedChange].slice(-MAX_SYNCED_CHANGE_COUNT),
      syncCount: syncedChange.sequence,
      sendError: null,
    })
  }

  private markRefused(refused: QueuedMutation, { code, details }: ApiError): void {
    const mutations = this.mutations.map((mutation) =>
      mutation.id === refused.id ? { ...mutation, refusal: { code, details } } : mutation,
    )
    this.update({ mutations: mergeCorrections(mutations, refused.recordId), sendError: null })
  }
}
