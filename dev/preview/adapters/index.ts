import type { Adapters } from '@/adapters'
import { createDeviceNetwork } from '@/adapters/device/network'

import { createFakeBilling } from '../../mobile/FakeBilling'
import { camera } from './camera'
import { files } from './files'
import { documentPicker } from './documentPicker'
import { IframeWebView } from './IframeWebView'
import { InputPicker } from './InputPicker'
import { clipboard, sharing } from './sharing'
import { createLocalStorage } from './storage'

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    network: createDeviceNetwork(apiUrl),
    keyValueStorage: createLocalStorage('storage:'),
    secureStorage: createLocalStorage('secure:'),
    files,
    camera,
    billing: createFakeBilling(apiUrl),
    sharing,
    clipboard,
    documentPicker,
    dateTimePicker: { presentation: 'inline', Picker: InputPicker },
    webView: IframeWebView,
  }
}
