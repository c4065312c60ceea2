import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import {
  createBooking,
  createClient,
  deleteTimeline,
  listTimelines,
  sharePartyLink,
  updateBooking,
} from '@/api/generated'

import { defineScenarios, type Artist, getLocalInstant } from '../harness'

const getWeddingId = (artist: Artist) => artist.getDemoId('bookings', 'wedding')
const getWeddingPath =
  (suffix = '') =>
  (artist: Artist) =>
    `/bookings/${getWeddingId(artist)}${suffix}`
const getInquiryPath = (key: string) => (artist: Artist) =>
  `/inquiries/${artist.getDemoId('inquiries', key)}`
const getMemberPath =
  (suffix = '') =>
  (artist: Artist) =>
    `/bookings/${getWeddingId(artist)}/members/${artist.getDemoId('party_members', 'Priya Nair')}${suffix}`
const getProjectPath =
  (suffix = '') =>
  (artist: Artist) =>
    `/projects/${artist.getDemoId('projects', 'Dana Reyes')}${suffix}`

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
}

async function getTimelineUrl({ client }: Artist) {
  return (await listTimelines({ client })).data.items[0]?.public_url ?? ''
}

async function getPartyUrl(artist: Artist) {
  const path = { booking_id: getWeddingId(artist) }
  return (await sharePartyLink({ client: artist.client, path, body: {} })).data.url
}

async function removeTimeline(artist: Artist) {
  const timeline_id = artist.getDemoId('timelines', 'wedding')
  await deleteTimeline({ client: artist.client, path: { timeline_id } })
}

async function setImpossibleReadyBy(artist: Artist) {
  const member = { id: artist.getDemoId('party_members', 'Elena Reyes'), ready_by_min: 5 * 60 + 30 }
  const path = { booking_id: getWeddingId(artist) }
  await updateBooking({ client: artist.client, path, body: { party_members: [member] } })
}

function createEmptyParty(suffix: string) {
  return async ({ client }: Artist) => {
    const client_id = (await createClient({ client, body: { name: 'Dana Reyes' } })).data.id
    const times = { start_at: getLocalInstant(3, '08:00'), end_at: getLocalInstant(3, '11:30') }
    const booking = await createBooking({ client, body: { client_id, kind: 'party', ...times } })
    return `/bookings/${booking.data.id}${suffix}`
  }
}

const timelinePath = getWeddingPath('/timeline')
const dayPath = getWeddingPath('/on-the-day')

defineScenarios([
  { name: 'home', path: '/', fullPage: true },
  { name: 'booking', path: getWeddingPath(), fullPage: true },
  { name: 'timeline', path: timelinePath },
  { name: 'timeline-options', path: timelinePath, steps: pressButtons(/Everyone ready by/) },
  { name: 'timeline-person', path: timelinePath, steps: pressButtons(/^Priya Nair/) },
  {
    name: 'timeline-break',
    path: timelinePath,
    steps: pressButtons(/^Tess Moreau/, 'Add a break after'),
  },
  { name: 'timeline-send', path: timelinePath, steps: pressButtons('Send timeline') },
  { name: 'timeline-error', path: timelinePath, state: 'error' },
  { name: 'timeline-loading', path: timelinePath, state: 'loading' },
  { name: 'timeline-empty', path: createEmptyParty('/timeline'), account: 'new' },
  { name: 'day-empty', path: createEmptyParty('/on-the-day'), account: 'new' },
  { name: 'day', path: dayPath, fullPage: true },
  { name: 'member', path: getMemberPath() },
  { name: 'member-edit', path: getMemberPath('/edit'), fullPage: true },
  { name: 'member-new', path: getWeddingPath('/members/new'), steps: pressButtons('Save person') },
  { name: 'member-missing', path: getWeddingPath(`/members/${randomUUID()}`) },
  { name: 'match-answer', path: getWeddingPath(), steps: pressButtons(/^Cami\b/) },
  { name: 'inquiry', path: getInquiryPath('wedding'), fullPage: true },
  { name: 'inquiry-shoot', path: getInquiryPath('shoot') },
  { name: 'inquiry-decline', path: getInquiryPath('wedding'), steps: pressButtons('Decline') },
  { name: 'inquiry-missing', path: `/inquiries/${randomUUID()}` },
  { name: 'project', path: getProjectPath() },
  { name: 'project-loading', path: getProjectPath(), state: 'loading' },
  { name: 'project-edit', path: getProjectPath('/edit') },
  { name: 'project-choose', path: getWeddingPath('/project') },
  { name: 'settings', path: '/bridal-settings', fullPage: true },
  { name: 'settings-new', path: '/bridal-settings', account: 'new' },
  {
    name: 'page-ask',
    surface: 'public',
    path: ({ business }) => `${business.page_url}/ask`,
    fullPage: true,
  },
  { name: 'page-timeline', surface: 'public', path: getTimelineUrl, fullPage: true },
  { name: 'page-party', surface: 'public', path: getPartyUrl },
  {
    name: 'day-late-offline',
    path: dayPath,
    state: 'offline',
    steps: pressButtons(/^Tess Moreau.* is done/, 'Running 10 minutes late'),
  },
  { name: 'timeline-first-plan', path: timelinePath, prepare: removeTimeline },
  { name: 'timeline-impossible', path: timelinePath, prepare: setImpossibleReadyBy },
])
