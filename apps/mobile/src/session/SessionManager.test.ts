import { waitFor } from '@testing-library/react-native'

import type { AccountData } from '@/offline/accountData'
import { startSync } from '@/offline/startSync'
import { createMemoryStorage } from '@test/fakeAdapters'
import { makeClientCreate } from '@test/queueDevice'
import { createTestDevice, TEST_USER, type TestDevice } from '@test/testDevice'

import { SessionManager } from './SessionManager'

let device: TestDevice
let manager: SessionManager

async function launchApp(adapters = device.adapters) {
  manager = new SessionManager(adapters)
  await manager.restore()
}

function getAccountData() {
  return manager.store.getState().accountData as AccountData
}

function signInAs(email: string) {
  const { accounts } = device.api
  const user = accounts.findUser(email) ?? accounts.addUser({ email })
  return manager.startSession(accounts.createLogin(user))
}

async function expireLogin() {
  device.api.accounts.endAllLogins()
  await expect(manager.http.get('/clients')).rejects.toMatchObject({ status: 401 })
}

beforeEach(async () => {
  device = await createTestDevice()
  await launchApp()
})

test('restores the login with no connection', async () => {
  device.network.setOnline(false)

  await launchApp()

  expect(manager.store.getState().session?.account.email).toBe(TEST_USER.email)
})

test('a reinstall starts signed out although secure storage survived', async () => {
  await launchApp({ ...device.adapters, keyValueStorage: createMemoryStorage() })

  expect(manager.store.getState().session).toBeNull()
})

test('concurrent requests with an expired token share one refresh', async () => {
  device.api.accounts.expireAccessTokens()

  await Promise.all([manager.http.get('/clients'), manager.http.get('/services')])

  expect(device.api.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1)
})

test('a refresh that fails with a 503 keeps the login', async () => {
  device.api.accounts.expireAccessTokens()
  device.api.failRoute('POST /auth/refresh', 503, 'service_unavailable')

  await expect(manager.http.get('/clients')).rejects.toMatchObject({ isTransient: true })

  expect(getAccountData()).not.toBeNull()
})

test('a refused refresh signs out', async () => {
  await expireLogin()

  expect(getAccountData()).toBeNull()
})

test('an expired login keeps its queue for the next sign-in', async () => {
  getAccountData().queue.enqueue(makeClientCreate({ name: 'Dana' }))
  await expireLogin()

  await signInAs(TEST_USER.email)

  expect(getAccountData().queue.mutations).toHaveLength(1)
})

test('another account does not get the queue of an expired login', async () => {
  getAccountData().queue.enqueue(makeClientCreate({ name: 'Dana' }))
  await expireLogin()

  await signInAs('other@example.com')

  expect(getAccountData().queue.mutations).toEqual([])
})

test('signing out erases the cache and the queue', async () => {
  const { queue, queryClient } = getAccountData()
  queue.enqueue(makeClientCreate({ name: 'Dana' }))
  await queryClient.fetchQuery({ queryKey: ['summary'], queryFn: () => 'private' })
  const { getAllKeys } = device.adapters.keyValueStorage
  await waitFor(async () => expect(await getAllKeys()).toHaveLength(3))

  await manager.signOut()

  expect(await getAllKeys()).toEqual(['device-id'])
})

test('signing out revokes the login', async () => {
  await manager.signOut()

  await waitFor(() => expect(device.api.accounts.logins).toEqual([]))
})

test('an offline sign-out revokes the login once online', async () => {
  device.network.setOnline(false)
  await manager.signOut()
  await launchApp()
  device.network.setOnline(true)

  await manager.sendPendingRevocation()

  expect(device.api.accounts.logins).toEqual([])
})

test('a socket that the server disconnects causes a token refresh', async () => {
  const stopSync = startSync(getAccountData(), device.network, manager)
  const expiredToken = manager.getAccessToken()

  device.network.rejectSockets()

  await waitFor(() => expect(manager.getAccessToken()).not.toBe(expiredToken))
  stopSync()
})
