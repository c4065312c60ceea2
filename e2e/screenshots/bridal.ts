import type { Page } from '@playwright/test'

import { deleteTimeline, listTimelines, sharePartyLink, updateBooking } from '@/api/generated'

import { defineScenarios, type Artist } from '../harness'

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
  { name: 'day', path: dayPath, fullPage: true },
  { name: 'member', path: getMemberPath() },
  { name: 'member-edit', path: getMemberPath('/edit'), fullPage: true },
  { name: 'match-answer', path: getWeddingPath(), steps: pressButtons(/^Cami\b/) },
  { name: 'inquiry', path: getInquiryPath('wedding'), fullPage: true },
  { name: 'inquiry-shoot', path: getInquiryPath('shoot') },
  { name: 'inquiry-decline', path: getInquiryPath('wedding'), steps: pressButtons('Decline') },
  { name: 'project', path: getProjectPath() },
  { name: 'project-edit', path: getProjectPath('/edit') },
  { name: 'project-choose', path: getWeddingPath('/project') },
  { name: 'settings', path: '/bridal-settings', fullPage: true },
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
    steps: pressButtons('Tess Moreau is done', 'Running 10 minutes late'),
  },
  { name: 'timeline-first-plan', path: timelinePath, prepare: removeTimeline },
  { name: 'timeline-impossible', path: timelinePath, prepare: setImpossibleReadyBy },
])
