import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { Sharing } from '../types'

function createCacheFile(fileName: string): File {
  // File names can contain user text, such as a client's name.
  return new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%]/g, '-'))
}

export const sharing: Sharing = {
  async shareText(content) {
    await Share.share(content)
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = createCacheFile(fileName)
    file.create({ overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType })
  },
  async shareRemoteFile({ fileName, mimeType, url, headers }) {
    const file = createCacheFile(fileName)
    await File.downloadFileAsync(url, file, { headers, idempotent: true })
    await shareAsync(file.uri, { mimeType })
  },
}
