import { useAdapters } from '@/adapters'
import { useDownloadDocumentPdf } from '@/api/documents'
import { getErrorMessage } from '@/api/errorMessages'
import type { Document } from '@/api/generated'
import { useToast } from '@/components'

export function useSharePdf({ id, number, type }: Document) {
  const { sharing } = useAdapters()
  const showToast = useToast()
  const download = useDownloadDocumentPdf(id)

  async function sharePdf() {
    try {
      const content = await download.mutateAsync()
      const fileName = `${number || type}.pdf`
      await sharing.shareFile({ fileName, mimeType: 'application/pdf', content })
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    }
  }

  return { sharePdf: () => void sharePdf(), isDownloading: download.isPending }
}
