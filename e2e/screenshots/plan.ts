import type { Page } from '@playwright/test'

import { defineScenarios, type Artist, type Scenario } from '../harness'
import { buyInStore, setPurchaseOutcome } from '../harness/store'

/** Scrolls away first: the screen must return to the outcome by itself. */
async function subscribe(page: Page) {
  await page.getByText('Always yours').scrollIntoViewIfNeeded()
  await page.getByRole('button', { name: /^Subscribe/ }).click()
}

function buildPurchaseScenario(outcome: string): Scenario {
  return {
    name: outcome,
    path: '/plan',
    account: 'new',
    prepare: (artist) => setPurchaseOutcome(artist, outcome),
    steps: subscribe,
  }
}

async function buyExpiredSubscription(artist: Artist) {
  await setPurchaseOutcome(artist, 'expired')
  await buyInStore(artist)
}

defineScenarios([
  { name: 'paywall', path: '/plan' },
  ...['purchased', 'pending', 'cancelled', 'failed'].map(buildPurchaseScenario),
  { name: 'expired', path: '/plan', account: 'new', prepare: buyExpiredSubscription },
  {
    name: 'restored',
    path: '/plan',
    account: 'new',
    steps: async (page, artist) => {
      await buyInStore(artist)
      await page.getByRole('button', { name: 'Restore purchase' }).click()
    },
  },
  { name: 'offline', path: '/plan', state: 'offline' },
  { name: 'loading', path: '/plan', state: 'loading' },
  { name: 'error', path: '/plan', state: 'error' },
])
