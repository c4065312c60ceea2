import * as SecureStore from 'expo-secure-store'
import SqliteStorage from 'expo-sqlite/kv-store'

import type { KeyValueStorage, SecureStorage } from '../types'

export const keyValueStorage: KeyValueStorage = SqliteStorage

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
}
