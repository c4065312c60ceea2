import { getDocumentAsync } from 'expo-document-picker'

import type { DocumentPicker } from '../documentPicker'

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's file providers disagree on the MIME types of CSV and vCard files.
    const asset = (await getDocumentAsync()).assets?.[0]
    if (!asset) return null
    // React Native's FormData streams the file at `uri`; the DOM typings do not describe that.
    const formPart = { uri: asset.uri, name: 'upload', type: 'application/octet-stream' }
    return {
      uri: asset.uri,
      name: asset.name,
      sizeBytes: asset.size ?? 0,
      formPart: formPart as unknown as Blob,
    }
  },
}
