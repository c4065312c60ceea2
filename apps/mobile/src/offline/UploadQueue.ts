import type { AxiosInstance } from 'axios'
import { createStore, type StoreApi } from 'zustand'

import type { KeyValueStorage } from '@/adapters'
import type { PickedFile } from '@/adapters/camera'
import { ApiError, toApiError } from '@/api/ApiError'
import type { Media } from '@/api/generated'

import { getBackoffDelayMs } from './backoff'
import { createId } from './ids'
import type { MediaFiles } from './MediaFiles'
import type { MutationQueue } from './MutationQueue'
import { refersToRecord } from './mutations'

const STORAGE_KEY = 'uploads'
const UPLOAD_TIMEOUT_MS = 10 * 60_000
// Checked here too, because a server that refuses a body midway looks like a lost connection.
const MAX_FILE_BYTES = 40 * 1024 * 1024
// After this many 500s for one file it counts as refused, so that it cannot block the rest.
const MAX_SERVER_ERROR_COUNT = 3

export type Upload = {
  mediaId: string
  /** Names the upload on the sync screen: 'Check-in photo of Dana Reyes'. */
  label: string
  /** The error code of a permanent failure. The upload is not sent again unless the user asks. */
  refusalCode?: string
}

export type UploadState = {
  uploads: Upload[]
  /** `progress` is from 0 to 1. */
  active: { mediaId: string; progress: number } | null
  /** The transient error of the last attempt. */
  sendError: ApiError | null
}

type Options = {
  http: AxiosInstance
  storage: KeyValueStorage
  mediaFiles: MediaFiles
  mutationQueue: MutationQueue
  onUploaded: () => void
}

/**
 * The stored queue of files, sent one at a time. Edits name a file by its device-made id and do not
 * wait for it, so a slow upload never delays a check-in.
 */
export class UploadQueue {
  readonly store: StoreApi<UploadState>
  private isRunning = false
  private activeFlush: Promise<void> | null = null
  private activeRequest: AbortController | null = null
  private lastWrite = Promise.resolve()
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private failureCount = 0
  private serverErrorCount = 0

  static async open(options: Options): Promise<UploadQueue> {
    const storedText = await options.storage.getItem(STORAGE_KEY)
    return new UploadQueue(options, JSON.parse(storedText ?? '[]') as Upload[])
  }

  private constructor(
    private readonly options: Options,
    uploads: Upload[],
  ) {
    this.store = createStore<UploadState>(() => ({ uploads, active: null, sendError: null }))
    options.mutationQueue.store.subscribe((state, previousState) => {
      if (state.mutations.length < previousState.mutations.length) void this.flush()
    })
  }

  get uploads(): Upload[] {
    return this.store.getState().uploads
  }

  start(): void {
    this.isRunning = true
    void this.flush()
  }

  stop(): void {
    this.isRunning = false
    clearTimeout(this.retryTimer)
    this.activeRequest?.abort()
  }

  /** Copies `file` into the app's storage and resolves to its media id once that is stored. */
  async add(file: PickedFile, label: string): Promise<string> {
    const mediaId = createId()
    try {
      const sizeBytes = await this.options.mediaFiles.saveUpload(mediaId, file.uri)
      if (sizeBytes > MAX_FILE_BYTES) {
        throw new ApiError('file_too_large', `size_bytes=${sizeBytes} exceeds ${MAX_FILE_BYTES}`)
      }
      await this.setUploads([...this.uploads, { mediaId, label }])
    } catch (error) {
      await this.discard(mediaId)
      throw error instanceof ApiError ? error : new ApiError('file_not_saved', String(error))
    }
    void this.flush()
    return mediaId
  }

  retry(mediaId: string): void {
    this.setRefusal(mediaId, undefined)
    void this.flush()
  }

  /** Cancels the upload of `mediaId`, if there is one, and deletes its file. */
  async discard(mediaId: string): Promise<void> {
    if (this.store.getState().active?.mediaId === mediaId) this.activeRequest?.abort()
    void this.setUploads(this.uploads.filter((upload) => upload.mediaId !== mediaId))
    await this.lastWrite
    await this.options.mediaFiles.deleteUpload(mediaId)
  }

  /** Sends until no upload is sendable or one fails transiently. It never rejects. */
  flush(): Promise<void> {
    clearTimeout(this.retryTimer)
    this.activeFlush ??= this.sendAll()
    return this.activeFlush
  }

  private setUploads(uploads: Upload[]): Promise<void> {
    this.store.setState({ uploads })
    const write = this.lastWrite.then(() =>
      this.options.storage.setItem(STORAGE_KEY, JSON.stringify(uploads)),
    )
    // Only `add` must know of a failure: after any other, a restart repeats an idempotent upload.
    this.lastWrite = write.catch(() => undefined)
    return write
  }

  private setRefusal(mediaId: string, refusalCode: string | undefined): void {
    void this.setUploads(
      this.uploads.map((upload) =>
        upload.mediaId === mediaId ? { ...upload, refusalCode } : upload,
      ),
    )
  }

  /** A file follows the edits that name it, since the server deletes unreferenced files. */
  private findSendable(): Upload | undefined {
    const { mutations } = this.options.mutationQueue
    return this.uploads.find(
      ({ mediaId, refusalCode }) =>
        !refusalCode && !mutations.some((mutation) => refersToRecord(mutation, mediaId)),
    )
  }

  private async sendAll(): Promise<void> {
    let canContinue = true
    while (canContinue) {
      await this.lastWrite
      const upload = this.findSendable()
      canContinue = this.isRunning && upload !== undefined && (await this.send(upload))
    }
    this.activeFlush = null
  }

  /** Returns false after a transient failure. */
  private async send({ mediaId }: Upload): Promise<boolean> {
    const request = new AbortController()
    this.activeRequest = request
    this.store.setState({ active: { mediaId, progress: 0 } })
    try {
      await this.replaceLocalFile(await this.postFile(mediaId, request.signal))
    } catch (caught) {
      if (request.signal.aborted) return true
      const error = toApiError(caught)
      if (error.status === 500) this.serverErrorCount += 1
      if (error.isTransient && this.serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        this.scheduleRetry(error)
        return false
      }
      this.setRefusal(mediaId, error.code)
    } finally {
      this.store.setState({ active: null })
    }
    this.failureCount = 0
    this.serverErrorCount = 0
    this.store.setState({ sendError: null })
    return true
  }

  private async postFile(mediaId: string, signal: AbortSignal): Promise<Media> {
    const body = new FormData()
    body.append('id', mediaId)
    body.append('file', await this.options.mediaFiles.createUploadPart(mediaId))
    const response = await this.options.http.post<Media>('/media', body, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => {
        if (this.store.getState().active?.mediaId !== mediaId) return
        this.store.setState({ active: { mediaId, progress } })
      },
    })
    // The local file is the only copy, so a captive portal's 200 must not count as success.
    if (response.data.media_id !== mediaId) {
      throw new ApiError('unexpected_response', `the response lacks media_id=${mediaId}`)
    }
    return response.data
  }

  /** Swaps the full-size file for its renditions, so that it still opens offline. */
  private async replaceLocalFile({ media_id, width }: Media): Promise<void> {
    const renditions = width === null ? (['original'] as const) : (['thumbnail', 'large'] as const)
    for (const rendition of renditions) {
      await this.options.mediaFiles.prefetch([media_id], rendition)
    }
    await this.discard(media_id)
    this.options.onUploaded()
  }

  private scheduleRetry(sendError: ApiError): void {
    this.failureCount += 1
    this.store.setState({ sendError })
    this.retryTimer = setTimeout(() => void this.flush(), getBackoffDelayMs(this.failureCount))
  }
}
