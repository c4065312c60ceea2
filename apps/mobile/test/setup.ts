import { notifyManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

import { startClockAt } from './clock'

// No result depends on the real date, weekday or time of day.
startClockAt('2027-01-10T15:30:00-05:00')

// Generous, because it costs nothing when a test passes and CI machines are slow.
configure({ asyncUtilTimeout: 10_000 })

// TanStack Query notifies components from a timer, which is outside any act() call of a test.
notifyManager.setNotifyFunction((notify) => act(notify))

jest.mock('expo-router', () => jest.requireActual('./mockRouter').routerModule)
jest.mock('expo-router/react-navigation', () => jest.requireActual('./mockRouter').routerModule)

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }))
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ]),
  getCalendars: jest.fn(() => [
    { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1 },
  ]),
}))
