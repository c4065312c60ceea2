import type { AxiosInstance } from 'axios'

import type { Files } from '@/adapters/files'
import { ApiError } from '@/api/ApiError'

/** `original` is for attachments; the app shows photos at `large` at most. */
export type Rendition = (typeof RENDITIONS)[number]

const RENDITIONS = ['thumbnail', 'medium', 'large', 'original'] as const
const DOWNLOAD_TIMEOUT_MS = 120_000
const MAX_DOWNLOAD_BYTES = 300 * 1024 * 1024

/** One account's media on the device: files that wait for their upload, and downloads. */
export class MediaFiles {
  private readonly directoryPath: string
  private isClosed = false

  constructor(
    private readonly files: Files,
    private readonly http: AxiosInstance,
    accountId: string,
  ) {
    this.directoryPath = `accounts/${accountId}`
  }

  /** Resolves to the size in bytes. */
  saveUpload(mediaId: string, sourceUri: string): Promise<number> {
    return this.files.copyFile(sourceUri, this.getUploadPath(mediaId))
  }

  async createUploadPart(mediaId: string): Promise<Blob> {
    const path = this.getUploadPath(mediaId)
    if (!(await this.files.findUri(path))) {
      throw new ApiError('file_missing', `path=${path} does not exist`, 404)
    }
    return this.files.createFormPart(path)
  }

  deleteUpload(mediaId: string): Promise<void> {
    return this.files.deleteFile(this.getUploadPath(mediaId))
  }

  /** Resolves to a local URI for an image, downloading it first if necessary. */
  async loadUri(mediaId: string, rendition: Rendition): Promise<string | null> {
    return this.files.findUri(await this.loadPath(mediaId, rendition))
  }

  /** Resolves to the content of an attachment, downloading it first if necessary. */
  async loadContent(mediaId: string): Promise<Uint8Array> {
    return this.files.readFile(await this.loadPath(mediaId, 'original'))
  }

  /** Downloads what is missing, for offline use. A file that fails is loaded when it is shown. */
  async prefetch(mediaIds: readonly string[], rendition: Rendition): Promise<void> {
    for (const mediaId of mediaIds) {
      if (!this.isClosed) await this.download(mediaId, rendition).catch(() => undefined)
    }
  }

  async deleteDownloads(mediaId: string): Promise<void> {
    for (const rendition of RENDITIONS) {
      await this.files.deleteFile(this.getDownloadPath(mediaId, rendition))
    }
  }

  /** Deletes the oldest downloads beyond MAX_DOWNLOAD_BYTES. */
  async evictDownloads(): Promise<void> {
    const downloads = await this.files.listFiles(`${this.directoryPath}/downloads`)
    let totalBytes = 0
    for (const file of downloads.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs)) {
      totalBytes += file.sizeBytes
      if (totalBytes > MAX_DOWNLOAD_BYTES) await this.files.deleteFile(file.path)
    }
  }

  /** Ignores later downloads, such as one that is still in flight at sign-out. */
  close(): void {
    this.isClosed = true
  }

  erase(): Promise<void> {
    return this.files.deleteDirectory(this.directoryPath)
  }

  private getUploadPath(mediaId: string): string {
    return `${this.directoryPath}/uploads/${mediaId}`
  }

  private getDownloadPath(mediaId: string, rendition: Rendition): string {
    return `${this.directoryPath}/downloads/${mediaId}-${rendition}`
  }

  private async loadPath(mediaId: string, rendition: Rendition): Promise<string> {
    const uploadPath = this.getUploadPath(mediaId)
    return (await this.files.findUri(uploadPath)) ? uploadPath : this.download(mediaId, rendition)
  }

  private async download(mediaId: string, rendition: Rendition): Promise<string> {
    const path = this.getDownloadPath(mediaId, rendition)
    if (await this.files.findUri(path)) return path
    const { data } = await this.http.get<ArrayBuffer>(`/media/${mediaId}?rendition=${rendition}`, {
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    })
    if (!this.isClosed) await this.files.writeFile(path, new Uint8Array(data))
    return path
  }
}
