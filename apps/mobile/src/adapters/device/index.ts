import type { Adapters } from '../types'
import { unavailableBilling } from './billing'
import { camera } from './camera'
import { files } from './files'
import { clipboard } from './clipboard'
import { dateTimePicker } from './dateTimePicker'
import { DeviceWebView } from './DeviceWebView'
import { documentPicker } from './documentPicker'
import { createDeviceNetwork } from './network'
import { sharing } from './sharing'
import { keyValueStorage, secureStorage } from './storage'

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    network: createDeviceNetwork(apiUrl),
    keyValueStorage,
    secureStorage,
    files,
    camera,
    billing: unavailableBilling,
    sharing,
    clipboard,
    documentPicker,
    dateTimePicker,
    webView: DeviceWebView,
  }
}
