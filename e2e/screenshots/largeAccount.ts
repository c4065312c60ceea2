import type { Page } from '@playwright/test'

import { type Booking, listBookings, listInquiries, listLooks } from '@/api/generated'

import { type Artist, defineScenarios, getLocalInstant, type Scenario } from '../harness'

// A screen with more elements than this renders a long list without virtualising it.
const MAX_ELEMENT_COUNT = 2500
const SCROLL_STEP_COUNT = 12

async function findUpcomingBooking({ client }: Artist, isMatch: (booking: Booking) => boolean) {
  const query = { start_at: getLocalInstant(1, '00:00'), limit: 100 }
  const booking = (await listBookings({ client, query })).data.items.find(isMatch)
  if (!booking) throw new Error(`None of the next ${query.limit} bookings satisfies isMatch`)
  return booking
}

function getWeddingPath(buildPath: (wedding: Booking) => string) {
  return async (artist: Artist) =>
    buildPath(await findUpcomingBooking(artist, ({ party_members }) => party_members.length > 0))
}

function getProductionPath(suffix = '') {
  return async (artist: Artist) => {
    const day = await findUpcomingBooking(artist, ({ kind }) => kind === 'production')
    return `/projects/${String(day.project_id)}${suffix}`
  }
}

async function getInquiryPath({ client }: Artist) {
  const { data } = await listInquiries({ client, query: { status: 'open', limit: 1 } })
  return `/inquiries/${String(data.items[0]?.id)}`
}

async function getLookPath({ client }: Artist) {
  const { data } = await listLooks({ client, query: { upcoming: true, limit: 1 } })
  return `/looks/${String(data.items[0]?.id)}/edit`
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click()
  }
}

function search(query: string) {
  return (page: Page) => page.getByRole('searchbox').last().fill(query)
}

function showCalendarView(name: string) {
  return async (page: Page) => {
    await page.getByRole('button', { name: /^Calendar view/ }).click()
    await page.getByRole('radio', { name }).click()
  }
}

async function scrollFarDown(page: Page) {
  await page.mouse.move(180, 480)
  for (let step = 0; step < SCROLL_STEP_COUNT; step += 1) {
    await page.mouse.wheel(0, 1500)
    await page.waitForTimeout(250)
  }
}

async function checkElementCount(page: Page) {
  const elementCount = await page.locator('body *').count()
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new Error(`elementCount=${elementCount} exceeds MAX_ELEMENT_COUNT=${MAX_ELEMENT_COUNT}`)
  }
}

const scenarios: Scenario[] = [
  { name: 'home', path: '/', fullPage: true },
  { name: 'search', path: '/search', steps: search('dana') },
  { name: 'activity', path: '/activity', steps: scrollFarDown },
  { name: 'inquiry', path: getInquiryPath },
  { name: 'calendar-day', path: '/calendar' },
  { name: 'calendar-week', path: '/calendar', steps: showCalendarView('Week') },
  { name: 'calendar-list', path: '/calendar', steps: showCalendarView('List') },
  { name: 'booking', path: getWeddingPath(({ id }) => `/bookings/${id}`), fullPage: true },
  { name: 'project-picker', path: getWeddingPath(({ id }) => `/bookings/${id}/project`) },
  { name: 'client-picker', path: '/bookings/new', steps: search('a') },
  { name: 'clients', path: '/clients' },
  { name: 'clients-scrolled', path: '/clients', steps: scrollFarDown },
  { name: 'clients-search', path: '/clients', steps: search('zuri mo') },
  { name: 'duplicates', path: '/clients/duplicates' },
  { name: 'merge-picker', path: getWeddingPath(({ client_id }) => `/clients/${client_id}/merge`) },
  ...['overview', 'history', 'photos', 'documents'].map((tab) => ({
    name: `client-${tab}`,
    path: getWeddingPath(({ client_id }) => `/clients/${client_id}?tab=${tab}`),
  })),
  { name: 'payments', path: '/money' },
  { name: 'payments-scrolled', path: '/money', steps: scrollFarDown },
  { name: 'earnings-report', path: '/earnings-report' },
  { name: 'invoices', path: '/money?section=invoices' },
  { name: 'invoices-unpaid', path: '/money?section=invoices&filter=unpaid', steps: scrollFarDown },
  { name: 'quotes', path: '/money?section=quotes' },
  { name: 'invoice-client-picker', path: '/documents/new' },
  { name: 'expenses', path: '/expenses' },
  { name: 'expenses-scrolled', path: '/expenses', steps: scrollFarDown },
  { name: 'expense-editor', path: '/expenses/new' },
  { name: 'wedding', path: getWeddingPath(({ project_id }) => `/projects/${String(project_id)}`) },
  { name: 'production', path: getProductionPath() },
  { name: 'continuity', path: getProductionPath('/continuity') },
  { name: 'production-planner', path: '/productions/new' },
  { name: 'product-suggestions', path: getLookPath, steps: pressButtons(/^Add/) },
  { name: 'portfolio', path: '/portfolio' },
  { name: 'portfolio-reorder', path: '/portfolio/reorder' },
  { name: 'studio', path: '/studio' },
  { name: 'templates', path: '/templates' },
  { name: 'plan', path: '/plan' },
]

defineScenarios(
  scenarios.map((scenario) => ({
    ...scenario,
    account: 'large',
    steps: async (page, artist) => {
      await scenario.steps?.(page, artist)
      await checkElementCount(page)
    },
  })),
)
