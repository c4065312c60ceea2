import { renewCalendarFeed } from '@/api/generated'

import { defineScenarios, type Artist, type Scenario } from '../harness'

const activeFeed = {
  path: '/calendar-feed',
  account: 'new',
  prepare: ({ client }: Artist) => renewCalendarFeed({ client }),
} satisfies Partial<Scenario>

defineScenarios([
  { name: 'off', path: '/calendar-feed' },
  { name: 'on', ...activeFeed },
  {
    name: 'renew',
    ...activeFeed,
    steps: (page) => page.getByRole('button', { name: /Get a new address/ }).click(),
  },
  {
    name: 'turn-off',
    ...activeFeed,
    steps: (page) => page.getByRole('button', { name: 'Turn off the feed' }).click(),
  },
  { name: 'offline', ...activeFeed, state: 'offline' },
  { name: 'loading', path: '/calendar-feed', state: 'loading' },
  { name: 'error', path: '/calendar-feed', state: 'error' },
])
