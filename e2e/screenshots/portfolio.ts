import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { type Artist, defineScenarios } from '../harness'

const getItemPath =
  (caption: string, suffix = '') =>
  (artist: Artist) =>
    `/portfolio/${artist.getDemoId('portfolio_items', caption)}${suffix}`
const getPagePath = (suffix: string) => (artist: Artist) => artist.business.page_url + suffix
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

defineScenarios([
  { name: 'grid', path: '/portfolio' },
  { name: 'empty', path: '/portfolio', account: 'new' },
  { name: 'loading', path: '/portfolio', state: 'loading' },
  { name: 'error', path: '/portfolio', state: 'error' },
  { name: 'add', path: '/portfolio', steps: (page) => press(page, 'Add to portfolio') },
  {
    name: 'client-photos',
    path: getItemPath('Soft bronze bridal', '/edit'),
    steps: async (page) => {
      await press(page, 'Change the before photo')
      await press(page, 'From a client’s photos')
    },
  },
  { name: 'viewer-pair', path: getItemPath('Soft bronze bridal') },
  { name: 'viewer-look', path: getItemPath('Plum smoke') },
  { name: 'editor', path: getItemPath('Soft bronze bridal', '/edit'), fullPage: true },
  { name: 'editor-offline', path: getItemPath('Isolde', '/edit'), state: 'offline' },
  { name: 'reorder', path: '/portfolio/reorder' },
  { name: 'limit', path: '/portfolio/limit' },
  { name: 'viewer-missing', path: `/portfolio/${randomUUID()}` },
  { name: 'editor-missing', path: `/portfolio/${randomUUID()}/edit` },
  {
    name: 'consent',
    path: '/portfolio',
    steps: (page) => page.getByRole('switch', { name: /Copper glow/ }).click(),
  },
  { name: 'page-strip', surface: 'public', path: getPagePath('') },
  { name: 'page-gallery', surface: 'public', path: getPagePath('/portfolio') },
  {
    name: 'page-slider',
    surface: 'public',
    path: getPagePath(''),
    steps: (page) => page.getByRole('link', { name: 'Soft bronze bridal' }).click(),
  },
  {
    name: 'page-lightbox',
    surface: 'public',
    path: getPagePath(''),
    steps: (page) => page.getByRole('link', { name: 'Plum smoke' }).click(),
  },
])
