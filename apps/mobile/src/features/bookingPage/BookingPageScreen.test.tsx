import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { renderScreen } from '@test/renderScreen'

import { BookingPageScreen } from './BookingPageScreen'

const PREVIEW_URL = 'https://brushbook.example/book/preview'

function renderPage(published: boolean) {
  return renderScreen(<BookingPageScreen />, {
    business: { published },
    seed: (api) => api.setRoute('GET /business/page-preview', () => ({ url: PREVIEW_URL })),
  })
}

test('an unpublished page has a preview', async () => {
  await renderPage(false)

  expect(await screen.findByTestId('web-view')).toHaveProp('source', { uri: PREVIEW_URL })
})

test('publishing without a service and a window is blocked', async () => {
  await renderPage(false)

  fireEvent.press(screen.getByRole('button', { name: 'Publish' }))

  expect(await screen.findByText('Add a visible service and a booking window')).toBeOnTheScreen()
})

test('publishing is disabled offline', async () => {
  const { setOnline } = await renderPage(false)

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled()
})

test('the toggle takes the page down after a confirmation', async () => {
  const { api } = await renderPage(true)
  fireEvent.press(screen.getByRole('switch', { name: 'Open to clients' }))

  fireEvent.press(await screen.findByTestId('confirmation-confirm'))

  await screen.findByText('Page taken down')
  expect(api.list('businesses')).toMatchObject([{ published: false }])
})

test('the link is copied', async () => {
  const { api, adapters } = await renderPage(true)

  fireEvent.press(screen.getByRole('button', { name: 'Copy link' }))

  await waitFor(() => expect(screen.getByText('Link copied')).toBeOnTheScreen())
  expect(adapters.clipboard.copyText).toHaveBeenCalledWith(api.list('businesses')[0]?.page_url)
})
