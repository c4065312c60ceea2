import { useAdapters } from '@/adapters'
import { getErrorMessage } from '@/api/errorMessages'
import { useToast } from '@/components'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useSessionManager } from '@/session/SessionProvider'

type Options = {
  path: string
  fileName: string
  /** Sharing fails while an edit of one of these records is refused. */
  recordIds?: string[]
}

/** Sends the queued edits, downloads the PDF at `path` and opens the share sheet. */
export function usePdfSharing({ path, fileName, recordIds = [] }: Options) {
  const { sharing } = useAdapters()
  const { http } = useSessionManager()
  const showToast = useToast()
  const download = useOnlineAction({
    run: () => http.get<ArrayBuffer>(path, { responseType: 'arraybuffer' }),
    getRecordIds: () => recordIds,
  })

  async function sharePdf() {
    try {
      const content = new Uint8Array((await download.mutateAsync()).data)
      await sharing.shareFile({ fileName, mimeType: 'application/pdf', content })
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    }
  }

  return { sharePdf: () => void sharePdf(), isDownloading: download.isPending }
}
