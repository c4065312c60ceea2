import type { PickedDocument } from '@/adapters/documentPicker'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { ApiError } from './ApiError'
import { importClients, type ImportColumn, type ImportReport } from './generated'

export const MAX_IMPORT_MEGABYTES = 20
const IMPORT_TIMEOUT_MS = 120_000

export type ImportField = ImportColumn['field']
/** Without `mapping`, the server detects the columns. */
export type ImportRequest = { file: PickedDocument; mapping?: ImportField[] }

async function uploadFile({ file, mapping }: ImportRequest, isDryRun: boolean) {
  if (file.sizeBytes > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new ApiError('body_too_large', `sizeBytes=${file.sizeBytes} exceeds the limit`, 413)
  }
  const form = new FormData()
  form.append('file', file.formPart)
  const response = await importClients({
    query: { dry_run: isDryRun, mapping },
    body: { file: file.formPart },
    // The generated serializer would turn React Native's file reference into JSON.
    bodySerializer: () => form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  })
  return response.data
}

export function usePreviewImport() {
  return useOnlineAction<ImportRequest, ImportReport>({
    run: (request) => uploadFile(request, true),
  })
}

export function useImportClients() {
  return useOnlineAction<ImportRequest, ImportReport>({
    run: (request) => uploadFile(request, false),
    invalidates: ['clients'],
  })
}
