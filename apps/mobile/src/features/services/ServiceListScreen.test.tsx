import { fireEvent, screen } from '@testing-library/react-native'

import { makeService } from '@test/factories'
import { renderScreen } from '@test/renderScreen'
import { pressButton } from '@test/userActions'

import { ServiceListScreen } from './ServiceListScreen'

async function moveLastServiceToTop() {
  const services = ['Trial', 'Bridal', 'Event'].map((name, sort) => makeService({ name, sort }))
  const rendered = await renderScreen(<ServiceListScreen />, {
    seed: (api) => services.forEach((service) => api.insert('services', service)),
  })
  fireEvent(await screen.findByLabelText('Reorder Event'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  })
  await pressButton('Move to top')
  return rendered
}

test('a moved service shows at its new index', async () => {
  await moveLastServiceToTop()

  const labels = screen.getAllByLabelText(/^Reorder /).map((handle) => handle.props['aria-label'])
  expect(labels).toEqual(['Reorder Event', 'Reorder Trial', 'Reorder Bridal'])
})

test('a move saves the order of every service', async () => {
  const { api, waitForSync } = await moveLastServiceToTop()

  await waitForSync()

  expect(api.list('services')).toMatchObject([
    { name: 'Trial', sort: 1 },
    { name: 'Bridal', sort: 2 },
    { name: 'Event', sort: 0 },
  ])
})
