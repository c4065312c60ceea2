import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import {
  cancelBooking,
  checkInBooking,
  confirmBooking,
  createBooking,
  createClient,
  createProject,
  updateBooking,
} from '@/api/generated'

import { type Artist, defineScenarios, getLocalDate, getLocalInstant } from '../harness'

function getDayPath(key: string) {
  return ({ getDemoId }: Artist) => `/bookings/${getDemoId('bookings', key)}`
}

function getProjectPath(suffix = '') {
  return ({ getDemoId }: Artist) => `/projects/${getDemoId('projects', 'salt-orchard')}${suffix}`
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
}

/** Confirms the held day and moves it to today. */
async function moveDayToToday({ client, getDemoId }: Artist) {
  const path = { booking_id: getDemoId('bookings', 'production') }
  const start_at = getLocalInstant(0, '06:00')
  await confirmBooking({ client, path })
  await updateBooking({ client, path, body: { start_at, allow_conflict: true } })
  return { client, path }
}

async function addHoldsToday({ client }: Artist) {
  for (const [index, name] of ['Northlight Pictures', 'Fieldnote Magazine'].entries()) {
    const client_id = (await createClient({ client, body: { name } })).data.id
    const times = {
      start_at: getLocalInstant(0, index === 0 ? '09:00' : '08:00'),
      end_at: getLocalInstant(0, '17:00'),
    }
    await createBooking({
      client,
      body: { client_id, kind: 'production', status: 'requested', hold_rank: index + 1, ...times },
    })
  }
}

async function createEmptyProject({ client }: Artist) {
  const client_id = (await createClient({ client, body: { name: 'Halden Studio' } })).data.id
  const body = { client_id, kind: 'production', title: 'Spring campaign' } as const
  return `/projects/${(await createProject({ client, body })).data.id}`
}

defineScenarios([
  { name: 'day', path: getDayPath('production') },
  { name: 'day-full', path: getDayPath('production'), fullPage: true },
  { name: 'day-challenged', path: getDayPath('challenged-hold') },
  { name: 'day-second-hold', path: getDayPath('second-hold') },
  { name: 'day-wrapped', path: getDayPath('salt-orchard-wrapped') },
  { name: 'day-without-rates', path: getDayPath('editorial') },
  { name: 'day-menu', path: getDayPath('production'), steps: pressButtons('More actions') },
  { name: 'day-offline', path: getDayPath('challenged-hold'), state: 'offline' },
  { name: 'confirm', path: getDayPath('challenged-hold'), steps: pressButtons('Confirm day') },
  { name: 'release', path: getDayPath('challenged-hold'), steps: pressButtons('Release hold') },
  {
    name: 'hold-sheet',
    path: getDayPath('second-hold'),
    steps: pressButtons('More actions', 'Change rank or expiry'),
  },
  {
    name: 'actual-times',
    path: getDayPath('salt-orchard-wrapped'),
    steps: pressButtons(/Correct times/),
  },
  { name: 'bill-to', path: getDayPath('production'), steps: pressButtons(/PO number/) },
  { name: 'crew-contact', path: getProjectPath(), steps: pressButtons(/^Theo Lindqvist/) },
  { name: 'attachment', path: getProjectPath(), steps: pressButtons(/^Director’s reference/) },
  { name: 'invoice-days', path: getProjectPath(), steps: pressButtons('Invoice or quote') },
  { name: 'project', path: getProjectPath() },
  { name: 'project-full', path: getProjectPath(), fullPage: true },
  { name: 'project-empty', path: createEmptyProject, account: 'new', fullPage: true },
  { name: 'project-missing', path: `/projects/${randomUUID()}` },
  { name: 'project-rates', path: getProjectPath('/rates'), fullPage: true },
  { name: 'planner', path: `/productions/new?date=${getLocalDate(9)}`, fullPage: true },
  { name: 'planner-errors', path: '/productions/new', steps: pressButtons('Hold days') },
  {
    name: 'home-holds',
    path: '/',
    steps: (page) => page.getByTestId('holds').scrollIntoViewIfNeeded(),
  },
  { name: 'calendar-holds', path: '/calendar', account: 'new', prepare: addHoldsToday },
  { name: 'rate-cards', path: '/rate-cards' },
  { name: 'rate-cards-empty', path: '/rate-cards', account: 'new' },
  { name: 'rate-cards-error', path: '/rate-cards', state: 'error' },
  { name: 'rate-card-new', path: '/rate-cards/new' },
  {
    name: 'rate-card-edit',
    path: ({ getDemoId }) => `/rate-cards/${getDemoId('rate_cards', 'Commercial')}`,
    fullPage: true,
  },
  { name: 'rate-card-missing', path: `/rate-cards/${randomUUID()}` },
  {
    name: 'challenge',
    path: getDayPath('second-hold'),
    steps: pressButtons('End challenge', 'Challenge the first hold'),
  },
  {
    name: 'invoice',
    path: getProjectPath(),
    steps: pressButtons('Invoice or quote', 'Create invoice'),
    fullPage: true,
  },
  {
    name: 'day-under-way',
    path: getDayPath('production'),
    timeOfDay: '17:10',
    prepare: async (artist) => {
      const request = await moveDayToToday(artist)
      await checkInBooking(request)
      await updateBooking({ ...request, body: { actual_call_at: getLocalInstant(0, '06:00') } })
    },
  },
  {
    name: 'day-cancelled',
    path: getDayPath('production'),
    prepare: async (artist) => {
      await cancelBooking(await moveDayToToday(artist))
    },
  },
])
