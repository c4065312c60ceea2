import { View } from 'react-native'

import type { Adapters, KeyValueStorage } from '@/adapters'
import { unavailableBilling } from '@/adapters/device/billing'

import { FAKE_API_URL, type FakeNetwork } from './fakeApi'
import { createFakeCamera, createMemoryFiles } from './fakeFiles'

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  }
}

export function createFakeAdapters(network: FakeNetwork): Adapters {
  return {
    apiUrl: FAKE_API_URL,
    network,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files: createMemoryFiles(),
    camera: createFakeCamera(),
    billing: unavailableBilling,
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      shareRemoteFile: jest.fn(async () => undefined),
    },
    clipboard: { copyText: jest.fn(async () => undefined) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    // Pick a value with fireEvent(screen.getByTestId('date-time-picker'), 'change', date).
    dateTimePicker: {
      presentation: 'inline',
      Picker: (props) => <View testID="date-time-picker" {...props} />,
    },
    webView: (props) => <View testID="web-view" {...props} />,
  }
}
