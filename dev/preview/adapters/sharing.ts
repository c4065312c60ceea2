import type { Clipboard, Sharing } from '@/adapters'

export const clipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
}

function downloadBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a')
  anchor.href = URL.createObjectURL(blob)
  anchor.download = fileName
  anchor.click()
  URL.revokeObjectURL(anchor.href)
}

/** Replaces the share sheet: text goes to the clipboard and files are downloaded. */
export const sharing: Sharing = {
  shareText: ({ message }) => clipboard.copyText(message),
  async shareFile({ fileName, mimeType, content }) {
    const part = typeof content === 'string' ? content : new Uint8Array(content)
    downloadBlob(new Blob([part], { type: mimeType }), fileName)
  },
  async shareRemoteFile({ fileName, url, headers }) {
    const response = await fetch(url, { headers })
    if (!response.ok) throw new Error(`Download of ${fileName} returned status=${response.status}`)
    downloadBlob(await response.blob(), fileName)
  },
}
