import { Directory, File, Paths } from 'expo-file-system'

import type { Files } from '../files'

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export const files: Files = {
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path))
    return getFile(path).size
  },
  async writeFile(path, content) {
    // A complete file is moved into position, so that a full disk leaves no partial one there.
    const stagedFile = prepareDestination(`${path}.partial`)
    stagedFile.create({ overwrite: true })
    stagedFile.write(content)
    stagedFile.moveSync(getFile(path), { overwrite: true })
  },
  readFile: (path) => getFile(path).bytes(),
  async findUri(path) {
    const file = getFile(path)
    return file.exists ? file.uri : null
  },
  async createFormPart(path) {
    // React Native's FormData streams the file at `uri`; the DOM typings do not describe that.
    const part = { uri: getFile(path).uri, name: 'upload', type: 'application/octet-stream' }
    return part as unknown as Blob
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${directoryPath}/${file.name}`,
        sizeBytes: file.size,
        modifiedAtMs: file.lastModified ?? 0,
      }))
  },
  async deleteFile(path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    if (directory.exists) directory.delete()
  },
}
