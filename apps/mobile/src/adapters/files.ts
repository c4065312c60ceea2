export type StoredFile = { path: string; sizeBytes: number; modifiedAtMs: number }

/** Files that survive a restart. Paths are relative, because iOS moves the app on an update. */
export type Files = {
  /** Resolves to the size in bytes. */
  copyFile: (sourceUri: string, path: string) => Promise<number>
  writeFile: (path: string, content: Uint8Array) => Promise<void>
  readFile: (path: string) => Promise<Uint8Array>
  /** Resolves to a URI that an image can load, or to null if the file does not exist. */
  findUri: (path: string) => Promise<string | null>
  /** Resolves to the value that `FormData.append` takes for the file. */
  createFormPart: (path: string) => Promise<Blob>
  listFiles: (directoryPath: string) => Promise<StoredFile[]>
  deleteFile: (path: string) => Promise<void>
  deleteDirectory: (directoryPath: string) => Promise<void>
}
