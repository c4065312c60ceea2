import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { PortfolioItem } from '@/api/generated'
import { buildPhoto } from '@/api/photos'
import { buildPortfolioItem } from '@/api/portfolio'
import { createId } from '@/offline/ids'
import { makeClient } from '@test/factories'
import { mockRouter, renderScreen } from '@test/renderScreen'

import { buildPortfolioRows } from './portfolioRows'
import { PortfolioScreen } from './PortfolioScreen'
import { getVisibility } from './visibility'

const CLIENT_ID = createId()

function makeItem(overrides: Partial<PortfolioItem> = {}): PortfolioItem {
  const photo = buildPhoto({ media_id: createId(), client_id: CLIENT_ID })
  return { ...buildPortfolioItem({ photo }), caption: 'Classic red', ...overrides }
}

function renderPortfolio(items: PortfolioItem[], photo_consent: boolean | null = null) {
  return renderScreen(<PortfolioScreen />, {
    seed: (api) => {
      api.insert('clients', makeClient({ id: CLIENT_ID, photo_consent }))
      items.forEach((item) => api.insert('portfolio_items', item))
    },
  })
}

test('looks share rows of three, and a pair has its own', () => {
  const pair = makeItem({ pair_photo: makeItem().photo })

  const rows = buildPortfolioRows([
    makeItem(),
    pair,
    ...Array.from({ length: 4 }, () => makeItem()),
  ])

  expect(rows.map((row) => (row.type === 'pair' ? 'pair' : row.items.length))).toEqual([
    1,
    'pair',
    3,
    1,
  ])
})

test('an embargo ends on its date', () => {
  const item = makeItem({ public: true, embargo_date: '2027-06-05' })

  expect(getVisibility(item, '2027-06-04')).toBe('embargoed')
  expect(getVisibility(item, '2027-06-05')).toBe('public')
})

test('recorded consent publishes without a question', async () => {
  const { api } = await renderPortfolio([makeItem()], true)

  fireEvent.press(await screen.findByRole('switch'))

  await waitFor(() => expect(api.list('portfolio_items')).toMatchObject([{ public: true }]))
})

test('declining the consent question keeps the item private', async () => {
  const { api, waitForSync } = await renderPortfolio([makeItem()])

  fireEvent.press(await screen.findByRole('switch'))
  fireEvent.press(await screen.findByText('Keep private'))

  await waitForSync()
  expect(api.list('portfolio_items')).toMatchObject([{ public: false }])
})

test('withdrawn consent is explained', async () => {
  await renderPortfolio([makeItem()], false)

  fireEvent.press(await screen.findByRole('switch'))

  expect(await screen.findByText(/withdrew their consent/)).toBeOnTheScreen()
})

test('adding to a full portfolio opens the limit screen', async () => {
  await renderPortfolio(Array.from({ length: 50 }, () => makeItem()))
  await screen.findByText('All · 50')

  fireEvent.press(screen.getByLabelText('Add to portfolio'))

  expect(mockRouter.push).toHaveBeenCalledWith('/portfolio/limit')
})
