import type { ComponentType } from 'react'

import type { Billing } from './billing'
import type { Camera } from './camera'
import type { DocumentPicker } from './documentPicker'
import type { Files } from './files'
import type { Network } from './network'

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
  getAllKeys: () => Promise<string[]>
}

export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>

type SharedFile = { fileName: string; mimeType: string }

export type Sharing = {
  shareText: (content: { message: string; title?: string }) => Promise<void>
  shareFile: (file: SharedFile & { content: Uint8Array | string }) => Promise<void>
  /** Downloads `url` and shares the result. Rejects when the download fails. */
  shareRemoteFile: (
    file: SharedFile & { url: string; headers?: Record<string, string> },
  ) => Promise<void>
}

export type Clipboard = {
  copyText: (text: string) => Promise<void>
}

/** Every `Date` carries a wall-clock value in its device-local fields. */
export type DateTimePickerProps = {
  mode: 'date' | 'time'
  label: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onChange: (value: Date) => void
}

/** iOS embeds its picker in the app's view; Android opens a system dialog. */
export type DateTimePicker =
  | { presentation: 'inline'; Picker: ComponentType<DateTimePickerProps> }
  | { presentation: 'dialog'; open: (props: DateTimePickerProps) => void }

export type WebViewProps = {
  source: { uri: string; headers?: Record<string, string> } | { html: string; baseUrl?: string }
  title: string
  onLoad?: () => void
  onError?: () => void
}

export type Adapters = {
  apiUrl: string
  network: Network
  keyValueStorage: KeyValueStorage
  secureStorage: SecureStorage
  files: Files
  camera: Camera
  billing: Billing
  sharing: Sharing
  clipboard: Clipboard
  documentPicker: DocumentPicker
  dateTimePicker: DateTimePicker
  webView: ComponentType<WebViewProps>
}
