import type { Files } from '@/adapters/files'

const objectUrlsByPath = new Map<string, string>()

function openCache(): Promise<Cache> {
  return caches.open('files')
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const headers = { 'Modified-At-Ms': String(Date.now()), 'Size-Bytes': String(blob.size) }
  await (await openCache()).put(`/${path}`, new Response(blob, { headers }))
}

async function findResponse(path: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${path}`)
}

async function readBlob(path: string): Promise<Blob> {
  const response = await findResponse(path)
  if (!response) throw new Error(`path=${path} does not exist`)
  return response.blob()
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const requests = await (await openCache()).keys()
  return requests
    .map((request) => new URL(request.url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directoryPath}/`))
}

async function deleteFile(path: string): Promise<void> {
  objectUrlsByPath.delete(path)
  await (await openCache()).delete(`/${path}`)
}

/** Replaces the phone's document directory with the browser's Cache Storage. */
export const files: Files = {
  async copyFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob()
    await writeBlob(path, blob)
    return blob.size
  },
  writeFile: (path, content) => writeBlob(path, new Blob([new Uint8Array(content)])),
  readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  async findUri(path) {
    const response = objectUrlsByPath.has(path) ? undefined : await findResponse(path)
    if (response) objectUrlsByPath.set(path, URL.createObjectURL(await response.blob()))
    return objectUrlsByPath.get(path) ?? null
  },
  createFormPart: readBlob,
  async listFiles(directoryPath) {
    return Promise.all(
      (await listPaths(directoryPath)).map(async (path) => {
        const headers = (await findResponse(path))?.headers
        const sizeBytes = Number(headers?.get('Size-Bytes'))
        return { path, sizeBytes, modifiedAtMs: Number(headers?.get('Modified-At-Ms')) }
      }),
    )
  },
  deleteFile,
  async deleteDirectory(directoryPath) {
    await Promise.all((await listPaths(directoryPath)).map(deleteFile))
  },
}
