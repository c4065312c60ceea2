import type { Page } from '@playwright/test'

import { defineScenarios } from '../harness'

function search(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query)
}

defineScenarios([
  { name: 'start', path: '/search' },
  { name: 'results', path: '/search', steps: search('reyes') },
  { name: 'no-results', path: '/search', steps: search('zzz') },
  {
    name: 'offline',
    path: '/',
    state: 'offline',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Search everything' }).click()
      await search('reyes')(page)
    },
  },
  { name: 'loading', path: '/search', state: 'loading', steps: search('reyes') },
  {
    name: 'error',
    path: '/search',
    state: 'error',
    statePaths: /^\/search$/,
    steps: search('reyes'),
  },
])
