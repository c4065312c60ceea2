import { act } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import path from 'node:path'
import type { ReactElement } from 'react'

import { AdaptersProvider } from '@/adapters'

import { createTestDevice, type DeviceOptions, type TestDevice } from './testDevice'

// A test file that uses renderApp must not import screens or renderScreen: they load the mock.
jest.unmock('expo-router')
jest.unmock('expo-router/react-navigation')

type Options = DeviceOptions & {
  /** The result of an earlier render, to start the app again with what it stored. */
  device?: TestDevice
  /** Routes to mount in place of the files in app/, by path without the extension. */
  routes?: Record<string, () => ReactElement | null>
}

/** Starts the whole app at `initialUrl`, with its real routes and guards, on fake timers. */
export async function renderApp(initialUrl: string, options: Options = {}) {
  const device = options.device ?? (await createTestDevice(options))
  const rendered = renderRouter(options.routes ?? path.join(__dirname, '../app'), {
    initialUrl,
    wrapper: ({ children }) => (
      <AdaptersProvider adapters={device.adapters}>{children}</AdaptersProvider>
    ),
  })
  await act(() => jest.advanceTimersByTimeAsync(0))
  return { ...device, getPathname: rendered.getPathname }
}
