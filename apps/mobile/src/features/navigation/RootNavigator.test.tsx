import { act, fireEvent, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { useSession } from '@/session/SessionProvider'
import { makeBusiness } from '@test/factories'
import { renderApp } from '@test/renderApp'
import { createTestDevice, TEST_USER } from '@test/testDevice'

let tokens = { access_token: '', refresh_token: '' }

function SignInRoute() {
  const { startSession } = useSession()
  return <Text onPress={() => void startSession(tokens)}>Sign-in route</Text>
}

function HomeRoute() {
  const { signOut } = useSession()
  return <Text onPress={() => void signOut()}>Home route</Text>
}

// The layouts are required after renderApp has restored the real router.
const { Stack, router } = jest.requireActual('expo-router')
const routes = {
  _layout: jest.requireActual('../../../app/_layout'),
  '(auth)/_layout': () => <Stack />,
  '(auth)/sign-in': SignInRoute,
  setup: () => <Text>Setup route</Text>,
  '(app)/_layout': jest.requireActual('../../../app/(app)/_layout'),
  '(app)/(tabs)/_layout': () => <Stack />,
  '(app)/(tabs)/index': HomeRoute,
  '(app)/details': () => <Text>Details route</Text>,
}

test('a protected link opens sign-in when signed out', async () => {
  await renderApp('/details', { routes, isSignedIn: false })

  expect(await screen.findByText('Sign-in route')).toBeOnTheScreen()
})

test('an account without a business opens setup', async () => {
  await renderApp('/', { routes, business: null })

  expect(await screen.findByText('Setup route')).toBeOnTheScreen()
})

test('creating the business leads from setup to Home', async () => {
  const { api } = await renderApp('/', { routes, business: null })
  await screen.findByText('Setup route')

  api.insert('businesses', makeBusiness())

  expect(await screen.findByText('Home route')).toBeOnTheScreen()
})

test('signing in leads to Home', async () => {
  const { api } = await renderApp('/', { routes, isSignedIn: false })
  tokens = api.accounts.createLogin(api.accounts.addUser(TEST_USER))

  fireEvent.press(await screen.findByText('Sign-in route'))

  expect(await screen.findByText('Home route')).toBeOnTheScreen()
})

test('signing out leads to sign-in', async () => {
  await renderApp('/', { routes })

  fireEvent.press(await screen.findByText('Home route'))

  expect(await screen.findByText('Sign-in route')).toBeOnTheScreen()
})

test('going back from a deep link opens Home', async () => {
  await renderApp('/details', { routes })
  await screen.findByText('Details route')

  act(() => router.back())

  expect(await screen.findByText('Home route')).toBeOnTheScreen()
})

test('a deep link opens on an offline cold start', async () => {
  const device = await renderApp('/', { routes })
  await screen.findByText('Home route')
  await act(() => jest.advanceTimersByTimeAsync(100))
  screen.unmount()
  device.network.setOnline(false)

  await renderApp('/details', { routes, device })

  expect(await screen.findByText('Details route')).toBeOnTheScreen()
})

test('offers a retry when the business cannot be loaded', async () => {
  const device = await createTestDevice()
  const restoreRoute = device.api.failRoute('GET /business', 503, 'service_unavailable')
  await renderApp('/', { routes, device })
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  restoreRoute()

  fireEvent.press(retryButton)

  expect(await screen.findByText('Home route')).toBeOnTheScreen()
})
