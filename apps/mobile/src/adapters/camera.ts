/** A file in a system cache, which may be purged at any time. */
export type PickedFile = { uri: string }

/** The picked files, which are none after a cancellation, or the refusal of the permission. */
export type PickResult = PickedFile[] | 'denied'

export type Camera = {
  takePhoto: () => Promise<PickResult>
  pickPhotos: (maxCount: number) => Promise<PickResult>
  /** Returns the result of a camera or picker during which Android ended the app. */
  recoverPhotos: () => Promise<PickedFile[]>
  openSettings: () => Promise<void>
}
