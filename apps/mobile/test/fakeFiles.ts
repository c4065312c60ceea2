import type { Camera } from '@/adapters/camera'
import type { Files } from '@/adapters/files'

/** The size of a picked file is the `size` parameter of its URI: 'cache://photo?size=100'. */
export function createMemoryFiles(): Files {
  const sizesByPath = new Map<string, number>()
  const listPaths = (directoryPath: string) =>
    [...sizesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`))

  return {
    async copyFile(sourceUri, path) {
      const sizeBytes = Number(/size=(\d+)/.exec(sourceUri)?.[1] ?? 1)
      sizesByPath.set(path, sizeBytes)
      return sizeBytes
    },
    writeFile: async (path, content) => void sizesByPath.set(path, content.length),
    readFile: async (path) => new Uint8Array(sizesByPath.get(path) ?? 0),
    findUri: async (path) => (sizesByPath.has(path) ? `file:///${path}` : null),
    createFormPart: async (path) => new Blob([path]),
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path, index) => ({
        path,
        sizeBytes: sizesByPath.get(path) ?? 0,
        modifiedAtMs: index,
      })),
    deleteFile: async (path) => void sizesByPath.delete(path),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => sizesByPath.delete(path)),
  }
}

/** The user cancels every pick, unless a test sets another result with `jest.mocked`. */
export function createFakeCamera(): Camera {
  return {
    takePhoto: jest.fn(async () => []),
    pickPhotos: jest.fn(async () => []),
    recoverPhotos: jest.fn(async () => []),
    openSettings: jest.fn(async () => undefined),
  }
}
