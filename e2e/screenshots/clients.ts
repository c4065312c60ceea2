import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { archiveClient, createClient } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'

const FREE_CLIENT_LIMIT = 25

function getProfilePath(name: string, suffix = '') {
  return (artist: Artist) => `/clients/${artist.getDemoId('clients', name)}${suffix}`
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).click()
  }
}

async function fillClientLimit({ client }: Artist) {
  for (let index = 0; index < FREE_CLIENT_LIMIT; index++) {
    await createClient({ client, body: { name: `Guest ${index}` } })
  }
}

async function createLongProfile({ client }: Artist) {
  const body = {
    name: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Cruz',
    email: 'maximiliana.featherstonehaugh@a-very-long-domain.example',
    allergies: 'Latex, lanolin, nickel, carmine, fragrance and tree nut oils.\nCarries an EpiPen.',
  }
  return `/clients/${(await createClient({ client, body })).data.id}`
}

async function createBlankProfile({ client }: Artist) {
  return `/clients/${(await createClient({ client, body: { name: 'Tess Moreau' } })).data.id}`
}

function archiveJules({ client, getDemoId }: Artist) {
  return archiveClient({ client, path: { client_id: getDemoId('clients', 'Jules Tanaka') } })
}

const danaPath = getProfilePath('Dana Reyes')

defineScenarios([
  { name: 'list', path: '/clients' },
  { name: 'list-empty', path: '/clients', account: 'new' },
  { name: 'list-error', path: '/clients', state: 'error' },
  { name: 'list-loading', path: '/clients', state: 'loading' },
  {
    name: 'list-no-match',
    path: '/clients',
    steps: (page) => page.getByRole('searchbox').fill('Zed'),
  },
  {
    name: 'archive-empty',
    path: '/clients',
    steps: (page) => page.getByRole('tab', { name: 'Archived' }).click(),
  },
  { name: 'profile-loading', path: danaPath, state: 'loading' },
  { name: 'profile-missing', path: `/clients/${randomUUID()}` },
  { name: 'overview', path: danaPath },
  { name: 'overview-offline', path: danaPath, state: 'offline' },
  { name: 'overview-company', path: getProfilePath('Northlight Pictures'), fullPage: true },
  { name: 'overview-long', path: createLongProfile, account: 'new' },
  ...['skin', 'history', 'photos', 'documents', 'notes'].map((tab) => ({
    name: `tab-${tab}`,
    path: getProfilePath('Dana Reyes', `?tab=${tab}`),
  })),
  ...['overview', 'skin', 'history', 'documents', 'notes'].map((tab) => ({
    name: `blank-${tab}`,
    account: 'new' as const,
    path: async (artist: Artist) => `${await createBlankProfile(artist)}?tab=${tab}`,
  })),
  { name: 'editor', path: getProfilePath('Dana Reyes', '/edit'), fullPage: true },
  { name: 'editor-error', path: '/clients/new', steps: pressButtons('Save client') },
  { name: 'menu', path: danaPath, steps: pressButtons('More actions') },
  {
    name: 'delete',
    path: getProfilePath('Lena Fischer'),
    steps: pressButtons('More actions', /Delete$/),
  },
  { name: 'delete-refused', path: danaPath, steps: pressButtons('More actions', /Delete$/) },
  { name: 'duplicates', path: '/clients/duplicates' },
  { name: 'duplicates-empty', path: '/clients/duplicates', account: 'new' },
  { name: 'merge-choose', path: getProfilePath('Lena Fischer', '/merge') },
  { name: 'merge-review', path: '/clients/duplicates', steps: pressButtons('Merge') },
  { name: 'limit', path: '/clients/new', account: 'new', prepare: fillClientLimit },
  { name: 'profile-archived', path: getProfilePath('Jules Tanaka'), prepare: archiveJules },
])
