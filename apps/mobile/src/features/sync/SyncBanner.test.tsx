import { act, fireEvent, screen } from '@testing-library/react-native'

import { createId } from '@/offline/ids'
import { makeClientCreate, makeClientUpdate } from '@test/queueDevice'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { SyncBanner } from './SyncBanner'

test('is absent when online with nothing queued', async () => {
  await renderScreen(<SyncBanner />)

  expect(screen.getByTestId('screen-root')).toBeEmptyElement()
})

test('counts the edits that wait while offline', async () => {
  const { setOnline, getAccountData } = await renderScreen(<SyncBanner />)
  await setOnline(false)

  await act(async () => getAccountData().queue.enqueue(makeClientCreate({ name: 'Dana' })))

  expect(screen.getByText(/^1 edit will sync later/)).toBeOnTheScreen()
})

test('shows that the server cannot be reached', async () => {
  const { api, getAccountData } = await renderScreen(<SyncBanner />)
  api.failRoute('POST /clients', 503, 'service_unavailable')

  await act(async () => getAccountData().queue.enqueue(makeClientCreate({ name: 'Dana' })))

  expect(await screen.findByText('1 edit waiting to sync')).toBeOnTheScreen()
})

test('a refused edit links to the sync screen', async () => {
  const { getAccountData } = await renderScreen(<SyncBanner />)
  const editOfMissingClient = makeClientUpdate(createId(), { name: 'Dana' })
  await act(async () => getAccountData().queue.enqueue(editOfMissingClient))

  fireEvent.press(await screen.findByText('1 edit couldn’t be saved'))

  expect(mockRouter.push).toHaveBeenCalledWith('/sync')
})
