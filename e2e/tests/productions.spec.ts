import type { Page } from '@playwright/test'

import {
  createBooking,
  createClient,
  createRateCard,
  listBookings,
  listDocuments,
  listProjects,
  type Rates,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  findLink,
  getLocalDate,
  getLocalInstant,
  goOffline,
  goOnline,
  pickDate,
  pressButtons,
  test,
  waitForMail,
} from '../harness'

const RATES: Rates = {
  day_rate_cents: 80000,
  half_day_rate_cents: 50000,
  prep_day_rate_cents: 40000,
  travel_day_rate_cents: 40000,
  day_min: 600,
  half_day_min: 300,
  overtime_tiers: [
    { after_min: 0, rate_percent: 150 },
    { after_min: 120, rate_percent: 200 },
  ],
  overtime_step_min: 30,
  meal_break_min: 0,
  kit_fee_cents: 5000,
  agency_rate_bp: 2000,
  cancellation_fee_percent: 50,
  cancellation_notice_h: 48,
}
const CALL_SHEET = {
  name: 'Call sheet.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
}

async function chooseTime(app: Page, label: string, time: string) {
  await pressButtons(app, new RegExp(`^${label},`))
  await app.getByTestId('date-time-input').fill(time)
  await pressButtons(app, 'Done')
}

async function listDays({ client }: Artist) {
  return (await listBookings({ client })).data.items
}

async function addSecondHold({ client }: Artist, dayOffset: number) {
  const magazine = (await createClient({ client, body: { name: 'Fieldnote Magazine' } })).data
  const body = {
    client_id: magazine.id,
    kind: 'production' as const,
    status: 'requested' as const,
    hold_rank: 2,
    start_at: getLocalInstant(dayOffset, '09:00'),
    end_at: getLocalInstant(dayOffset, '17:00'),
  }
  return (await createBooking({ client, body })).data
}

async function workDay(app: Page, callTime: string, wrapTime: string) {
  await pressButtons(app, 'Check in', /^Wrap$/, /Correct times/)
  await chooseTime(app, 'Call', callTime)
  await chooseTime(app, 'Wrap', wrapTime)
  await pressButtons(app, /^Save$/)
}

test('a two-day shoot goes from first hold, through a challenge and overtime, to paid', async ({
  artist,
  openApp,
  visitor,
}) => {
  test.slow()
  const { client } = artist
  const [producerEmail, billingEmail] = [createEmail(), createEmail()]
  const companyValues = {
    name: 'Northlight Pictures',
    email: producerEmail,
    is_company: true,
    billing_contact: 'Ruth Adeyemi',
    billing_email: billingEmail,
    billing_address: '210 Wall Street',
  }
  const company = (await createClient({ client, body: companyValues })).data
  await createRateCard({ client, body: { name: 'Commercial', rates: RATES } })
  const app = await openApp(artist, `/productions/new?client_id=${company.id}`)
  const openDay = (index: number) =>
    app
      .getByRole('button', { name: /Shoot day/ })
      .nth(index)
      .click()

  await test.step('hold both days', async () => {
    await fillField(app, 'Job', 'The Salt Orchard')
    await pickDate(app, getLocalDate(5))
    await pickDate(app, getLocalDate(6))
    await pressButtons(app, 'Hold 2 days', /PO number/)
    await fillField(app, 'PO number', 'NL-20417')
    await fillField(app, 'Payment terms', '30')
    await pressButtons(app, /^Save$/)
    await expect
      .poll(async () => (await listDays(artist)).map((day) => day.hold_rank))
      .toEqual([1, 1])
  })

  await test.step('challenge the first day, then confirm it', async () => {
    const secondHold = await addSecondHold(artist, 5)
    await openDay(0)
    await pressButtons(app, 'Challenge the first hold')
    await app.getByRole('switch', { name: /Email the deadline/ }).click()
    await pressButtons(app, 'Start challenge')
    await waitForMail(producerEmail, /has been challenged/)
    await expect(app.getByText('Challenged · 24 h left').last()).toBeVisible()

    await pressButtons(app, 'Confirm day', 'Confirm and release')
    await expect
      .poll(async () => (await listDays(artist)).find(({ id }) => id === secondHold.id)?.status)
      .toBe('cancelled')
  })

  await test.step('work both days, the first with overtime', async () => {
    await workDay(app, '07:00', '20:10')
    await expect(app.getByText('3 h 30 min overtime')).toBeVisible()
    await expect(app.getByTestId('day-charges')).toContainText('$1,586.00')
    await pressButtons(app, 'Back')
    await openDay(1)
    await pressButtons(app, 'Confirm day')
    await workDay(app, '08:00', '18:00')
  })

  await test.step('invoice both days and record the payment', async () => {
    await pressButtons(app, 'Invoice days', 'Create invoice', 'Send link', 'Send email')
    await visitor.goto(findLink(await waitForMail(billingEmail, /INV-0001/), '/pay/'))
    for (const text of ['Ruth Adeyemi', '210 Wall Street', 'NL-20417', '$2,596.00']) {
      await expect(visitor.getByRole('main')).toContainText(text)
    }
    await pressButtons(app, 'Record payment', 'Save payment')
  })

  await expect
    .poll(async () => (await listDocuments({ client })).data.items)
    .toMatchObject([{ status: 'paid', due_date: getLocalDate(30) }])
})

test('a hold released offline promotes the next one after the sync', async ({
  demoArtist,
  openApp,
}) => {
  const app = await openApp(
    demoArtist,
    `/bookings/${demoArtist.getDemoId('bookings', 'challenged-hold')}`,
  )
  await expect(app.getByText('Holds on this day')).toBeVisible()
  await goOffline(app)

  await pressButtons(app, 'Release hold')
  await app.getByTestId('confirmation-confirm').click()
  await expect(app.getByText('Released', { exact: true }).first()).toBeVisible()
  await goOnline(app)

  const { client, getDemoId } = demoArtist
  const query = { project_id: getDemoId('projects', 'beauty-story') }
  await expect
    .poll(async () => (await listBookings({ client, query })).data.items)
    .toMatchObject([{ status: 'requested', hold_rank: 1 }])
})

test('a call sheet added on one device opens offline on another', async ({
  demoArtist,
  openApp,
}) => {
  const path = `/projects/${demoArtist.getDemoId('projects', 'beauty-story')}`
  const firstApp = await openApp(demoArtist, path)
  const chooser = firstApp.waitForEvent('filechooser')
  const upload = firstApp.waitForResponse((response) => response.url().endsWith('/media'))
  await pressButtons(firstApp, 'Add a call sheet or deal memo', 'Choose a PDF or image')
  await (await chooser).setFiles(CALL_SHEET)
  const { media_id } = (await (await upload).json()) as { media_id: string }
  await expect
    .poll(async () => JSON.stringify((await listProjects({ client: demoArtist.client })).data))
    .toContain('Call sheet')

  const secondApp = await openApp(demoArtist, path)
  await expect(secondApp.getByRole('button', { name: /^Call sheet/ })).toBeVisible()
  const listStoredUrls = async () =>
    (await (await caches.open('files')).keys()).map(({ url }) => url)
  await expect
    .poll(() => secondApp.evaluate(listStoredUrls))
    .toContainEqual(expect.stringContaining(media_id))
  await goOffline(secondApp)
  const download = secondApp.waitForEvent('download')
  await pressButtons(secondApp, /^Call sheet/)

  expect((await download).suggestedFilename()).toBe('Call sheet.pdf')
})

test('the production day passes the accessibility check', async ({ demoArtist, openApp }) => {
  const app = await openApp(
    demoArtist,
    `/bookings/${demoArtist.getDemoId('bookings', 'challenged-hold')}`,
  )
  await expect(app.getByText('Holds on this day')).toBeVisible()

  await expectAccessible(app)
})
