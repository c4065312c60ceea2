import type { Page } from '@playwright/test'

import { createBlockedDate, createBooking, createClient } from '@/api/generated'

import { defineScenarios, getLocalDate, getLocalInstant, type Artist } from '../harness'

function showView(name: string) {
  return async (page: Page) => {
    await page.getByRole('button', { name: /^Calendar view/ }).click()
    await page.getByRole('radio', { name }).click()
  }
}

async function addCrowdedDay({ client }: Artist) {
  const name = 'Maximiliana Featherstonehaugh-Cholmondeley de la Villanueva'
  const { data } = await createClient({ client, body: { name, allergies: 'Latex' } })
  const durationMinByTime = { '08:00': 150, '11:00': 90, '11:15': 15, '11:30': 60 }
  for (const [time, duration_min] of Object.entries(durationMinByTime)) {
    await createBooking({
      client,
      body: {
        client_id: data.id,
        start_at: getLocalInstant(0, time),
        status: time === '08:00' ? 'requested' : 'confirmed',
        items: [
          { name: 'Airbrush makeup with lashes and touch-up kit', duration_min, buffer_min: 20 },
        ],
        allow_conflict: true,
      },
    })
  }
  await createBlockedDate({
    client,
    body: { date: getLocalDate(0), start_min: 14 * 60, end_min: 17 * 60, reason: 'Dentist' },
  })
}

defineScenarios([
  { name: 'day', path: '/calendar' },
  { name: 'during-booking', path: '/calendar', timeOfDay: '09:20' },
  { name: 'week', path: '/calendar', steps: showView('Week') },
  { name: 'list', path: '/calendar', steps: showView('List') },
  {
    name: 'go-to-date',
    path: '/calendar',
    steps: (page) => page.getByRole('button', { name: /Go to date$/ }).click(),
  },
  { name: 'long-content', path: '/calendar', account: 'new', prepare: addCrowdedDay },
  { name: 'empty-day', path: '/calendar', account: 'new' },
  { name: 'empty-list', path: '/calendar', account: 'new', steps: showView('List') },
  { name: 'loading', path: '/calendar', state: 'loading' },
  { name: 'error', path: '/calendar', state: 'error' },
  { name: 'offline', path: '/calendar', state: 'offline' },
])
