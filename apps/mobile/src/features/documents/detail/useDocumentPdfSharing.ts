import type { Document } from '@/api/generated'
import { usePdfSharing } from '@/features/sharing/usePdfSharing'

export function useDocumentPdfSharing({ id, number, type }: Document) {
  return usePdfSharing({
    path: `/documents/${id}/pdf`,
    fileName: `${number || type}.pdf`,
    recordIds: [id],
  })
}
