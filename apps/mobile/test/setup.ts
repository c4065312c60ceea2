import { configure } from '@testing-library/react-native'

// Generous, because it costs nothing when a test passes and CI machines are slow.
configure({ asyncUtilTimeout: 10_000 })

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
