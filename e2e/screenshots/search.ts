import type { Page } from '@playwright/test'

import { defineScenarios } from '../harness'

function search(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query)
}

defineScenarios([
  { name: 'start', path: '/search' },
  { name: 'results', path: '/search', steps: search('reyes') },
  { name: 'no-results', path: '/search', steps: search('zzz') },
  { name: 'offline', path: '/search', state: 'offline', steps: search('reyes') },
])
