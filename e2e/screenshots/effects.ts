import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'
import { choosePortraits } from '../harness/portraits'

const getPath =
  (table: string, key: string, suffix = '') =>
  (artist: Artist) =>
    `/${table}/${artist.getDemoId(table, key)}${suffix}`
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last()

const continuityPath = getPath('projects', 'low-tide', '/continuity')
const patchTestsPath = getPath('bookings', 'low-tide-1', '/patch-tests')
const comparePath = getPath('looks', 'production', '/compare')

defineScenarios([
  { name: 'day', path: getPath('bookings', 'low-tide-1'), fullPage: true },
  { name: 'application', path: getPath('bookings', 'low-tide-1', '/application'), fullPage: true },
  { name: 'continuity', path: continuityPath },
  {
    name: 'continuity-offline-search',
    path: continuityPath,
    state: 'offline',
    steps: (page) => page.getByRole('searchbox').fill('41'),
  },
  { name: 'continuity-empty', path: getPath('projects', 'beauty-story', '/continuity') },
  { name: 'continuity-error', path: continuityPath, state: 'error', statePaths: /looks/ },
  { name: 'patch-tests', path: patchTestsPath },
  {
    name: 'patch-test-sheet',
    path: patchTestsPath,
    steps: (page) => getButton(page, /^Record a patch test/).click(),
  },
  { name: 'compare-empty', path: comparePath },
  {
    name: 'compare',
    path: comparePath,
    steps: (page) => choosePortraits(page, getButton(page, 'Take the front photo'), 'teal'),
  },
])
