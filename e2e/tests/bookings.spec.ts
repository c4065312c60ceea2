import type { Page } from '@playwright/test'

import {
  createAvailabilityWindow,
  createBooking,
  createClient,
  createService,
  getManageLink,
  listBookings,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  getLocalDate,
  getLocalInstant,
  goOffline,
  test,
} from '../harness'

const DAY_OFFSET = 6

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

async function pickValue(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}, `)).click()
  await page.getByTestId('date-time-input').fill(value)
  await getButton(page, 'Done').click()
}

async function fetchBookings({ client }: Artist) {
  return (await listBookings({ client })).data.items
}

/** Adds Dana Reyes, whose last visit was 40 days ago, and returns her id. */
async function addReturningClient({ client }: Artist): Promise<string> {
  const { data: service } = await createService({
    client,
    body: { name: 'Event makeup', duration_min: 60, price_cents: 14000 },
  })
  const { data: dana } = await createClient({ client, body: { name: 'Dana Reyes' } })
  const start_at = getLocalInstant(-40, '10:00')
  await createBooking({
    client,
    body: { client_id: dana.id, start_at, items: [{ service_id: service.id }] },
  })
  return dana.id
}

async function bookTenToEleven({ client }: Artist) {
  const { data: imani } = await createClient({ client, body: { name: 'Imani Cole' } })
  const items = [{ name: 'Event makeup', duration_min: 60 }]
  const start_at = getLocalInstant(DAY_OFFSET, '10:00')
  return (await createBooking({ client, body: { client_id: imani.id, start_at, items } })).data
}

function getHalfPastTenPath(clientId: string): string {
  return `/bookings/new?client_id=${clientId}&start_at=${getLocalInstant(DAY_OFFSET, '10:30')}`
}

test('a booking at 10:30 over one at 10:00 saves only after "Save anyway"', async ({
  artist,
  openApp,
}) => {
  const clientId = await addReturningClient(artist)
  await bookTenToEleven(artist)
  const page = await openApp(artist, getHalfPastTenPath(clientId))
  await expect(getButton(page, 'Remove Event makeup')).toBeVisible()

  await getButton(page, 'Save booking').click()
  await expect(page.getByText('This time is already booked')).toBeVisible()
  expect(await fetchBookings(artist)).toHaveLength(2)
  await getButton(page, 'Save anyway').click()

  await expect(page.getByText('Overlaps Imani Cole', { exact: true })).toBeVisible()
  await expect.poll(() => fetchBookings(artist)).toHaveLength(3)
})

test('an overlap that only the server knows opens the conflict sheet', async ({
  artist,
  openApp,
}) => {
  const page = await openApp(artist, getHalfPastTenPath(await addReturningClient(artist)))
  await expect(getButton(page, 'Remove Event makeup')).toBeVisible()
  // Another booking takes the time while the app's request is on its way.
  await page.route(/\/bookings$/, async (route, request) => {
    if (request.method() === 'POST' && (await fetchBookings(artist)).length === 1) {
      await bookTenToEleven(artist)
    }
    await route.continue()
  })

  await getButton(page, 'Save booking').click()
  await getButton(page, 'Move to 11:00 AM').click()

  await expect
    .poll(async () => (await fetchBookings(artist)).map(({ start_at }) => Date.parse(start_at)))
    .toContain(Date.parse(getLocalInstant(DAY_OFFSET, '11:00')))
})

test('a returning client is booked on a chosen date in 6 taps from Home', async ({
  artist,
  openApp,
}) => {
  await addReturningClient(artist)
  const page = await openApp(artist)

  await getButton(page, 'New booking').click()
  await getButton(page, /Dana Reyes$/).click()
  await expect(getButton(page, 'Remove Event makeup')).toBeVisible()
  // Three taps: the field, the day and "Done".
  await pickValue(page, 'Date', getLocalDate(DAY_OFFSET))
  await getButton(page, 'Save booking').click()

  await expect.poll(() => fetchBookings(artist)).toHaveLength(2)
  const [, booking] = await fetchBookings(artist)
  expect(booking).toMatchObject({ status: 'confirmed', items: [{ name: 'Event makeup' }] })
  expect(booking?.start_at).toContain(getLocalDate(DAY_OFFSET))
})

test('a quote request from the public page appears on Home and is confirmed there', async ({
  artist,
  openApp,
  visitor,
}) => {
  const { client } = artist
  const weekday = new Date(getLocalDate(DAY_OFFSET)).getUTCDay()
  await createAvailabilityWindow({ client, body: { weekday, start_min: 540, end_min: 720 } })
  await createService({
    client,
    body: { name: 'Editorial', duration_min: 60, price_type: 'quote' },
  })
  await updateBusiness({ client, body: { published: true } })
  const page = await openApp(artist)
  await expect(page.getByText('Welcome to your studio')).toBeVisible()

  await visitor.goto(artist.business.page_url)
  await visitor.getByRole('button', { name: 'Choose a time' }).click()
  await visitor.getByRole('radio', { name: '9:00 AM' }).check()
  await visitor.getByRole('button', { name: 'Continue' }).click()
  await visitor.getByLabel('Full name').fill('Odile Marsh')
  await visitor.getByLabel('Email').fill(createEmail())
  await visitor.getByLabel('accept the policies').check()
  await visitor.getByRole('button', { name: /^Request/ }).click()
  // The request ends on the client's own page, with no checkout.
  await expect(visitor).toHaveURL(/\/manage\//)
  await getButton(page, 'Confirm Odile Marsh').click()

  await expect.poll(() => fetchBookings(artist)).toMatchObject([{ status: 'confirmed' }])
})

test('a booking link that is turned off no longer opens', async ({ artist, openApp, visitor }) => {
  const { id } = await bookTenToEleven(artist)
  const { data: link } = await getManageLink({ client: artist.client, path: { booking_id: id } })
  const page = await openApp(artist, `/bookings/${id}`)

  await getButton(page, 'Turn off booking link').click()
  await getButton(page, 'Turn off link').click()
  await expect(page.getByText('Link turned off')).toBeVisible()

  expect((await visitor.goto(String(link.url)))?.status()).toBe(404)
})

test('Check in is in view on a small phone that is offline', async ({ artist, openApp }) => {
  const { client } = artist
  const body = { name: 'Dana Reyes', allergies: 'Latex. Use latex-free lash glue and sponges.' }
  const { data: dana } = await createClient({ client, body })
  const items = [{ name: 'Event makeup', duration_min: 60 }]
  const start_at = new Date().toISOString()
  await createBooking({ client, body: { client_id: dana.id, start_at, items } })
  const app = await openApp(artist)
  await app.getByTestId('next-job').waitFor()

  await app.setViewportSize({ width: 360, height: 640 })
  await goOffline(app)

  await expect(getButton(app, 'Check in')).toBeInViewport({ ratio: 1 })
})

test('a party’s shortcut scrolls to its quotes and invoices', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, `/bookings/${demoArtist.getDemoId('bookings', 'wedding')}`)
  await app.getByText('Answers to match').waitFor()

  await getButton(app, 'Jump to money').click()

  await expect(app.getByRole('heading', { name: 'Quotes and invoices' })).toBeInViewport()
})
