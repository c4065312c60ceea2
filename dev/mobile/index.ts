import Constants from 'expo-constants'

import { createDeviceAdapters } from '@/adapters/device'
import { registerApp } from '@/registerApp'

import { createFakeBilling } from './FakeBilling'

// The dev API runs on the machine that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`)
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '5050'
const apiUrl = `http://${hostname}:${apiPort}`

registerApp({ ...createDeviceAdapters(apiUrl), billing: createFakeBilling(apiUrl) })
