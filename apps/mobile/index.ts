import Constants from 'expo-constants'

import { createDeviceAdapters } from '@/adapters/device'
import { registerApp } from '@/registerApp'

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set BRUSHBOOK_API_URL when building the app')
}

registerApp(createDeviceAdapters(apiUrl))
