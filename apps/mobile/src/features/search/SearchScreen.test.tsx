import { makeClient } from '@test/factories'
import { makeProduction } from '@test/productionFactories'
import { mockRouter, renderScreen } from '@test/renderScreen'
import { fireEvent, screen } from '@testing-library/react-native'

import { SearchScreen } from './SearchScreen'

const dana = makeClient({ name: 'Dana Reyes' })

async function renderSearch() {
  const rendered = await renderScreen(<SearchScreen />, {
    seed: (api) => api.insert('clients', dana),
  })
  await rendered.waitForSync()
  return rendered
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query)
}

test('a result opens its record', async () => {
  const { waitForSync } = await renderSearch()

  enterQuery('reyes')
  await waitForSync()
  fireEvent.press(await screen.findByText('Dana Reyes'))

  expect(mockRouter.push).toHaveBeenCalledWith(`/clients/${dana.id}`)
})

test('a production is found by its name', async () => {
  const project = makeProduction(dana.id, { title: 'Spring campaign' })
  const { api, waitForSync } = await renderSearch()
  api.insert('projects', project)

  enterQuery('campaign')
  await waitForSync()
  fireEvent.press(await screen.findByText('Spring campaign'))

  expect(mockRouter.push).toHaveBeenCalledWith(`/projects/${project.id}`)
})

test('offline, it searches the cache and says so', async () => {
  const { setOnline } = await renderSearch()
  await setOnline(false)

  enterQuery('reyes')

  expect(await screen.findByText('Dana Reyes')).toBeOnTheScreen()
  expect(screen.getByText('Searching only what’s saved on this phone.')).toBeOnTheScreen()
})

test('a query without matches is named in the empty state', async () => {
  await renderSearch()

  enterQuery('zzz')

  expect(await screen.findByText('Nothing matches “zzz”')).toBeOnTheScreen()
})
