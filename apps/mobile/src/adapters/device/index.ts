import type { Adapters } from '../types'
import { clipboard } from './clipboard'
import { dateTimePicker } from './dateTimePicker'
import { DeviceWebView } from './DeviceWebView'
import { sharing } from './sharing'
import { keyValueStorage, secureStorage } from './storage'

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    keyValueStorage,
    secureStorage,
    sharing,
    clipboard,
    dateTimePicker,
    webView: DeviceWebView,
  }
}
