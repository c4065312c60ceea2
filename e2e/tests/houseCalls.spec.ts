import type { Page } from '@playwright/test'

import {
  createAvailabilityWindow,
  createBooking,
  createClient,
  createService,
  listBookings,
  listDocuments,
  listExpenses,
  listTravelZones,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getLocalDate,
  getLocalInstant,
  goOffline,
  goOnline,
  listMail,
  pressButton,
  test,
  waitForMail,
} from '../harness'

/** Publishes a 60-minute house call with a 15-minute buffer, tomorrow from 10:00 to 16:00. */
async function publishPage({ client }: Artist) {
  const weekday = new Date(getLocalDate(1)).getUTCDay()
  await createAvailabilityWindow({ client, body: { weekday, start_min: 600, end_min: 960 } })
  const service = { name: 'Glam at home', duration_min: 60, buffer_min: 15, price_cents: 15000 }
  await createService({ client, body: { ...service, offered_at: 'mobile' } })
  await updateBusiness({ client, body: { published: true, min_notice_h: 0 } })
}

async function addZone(app: Page, name: string, fee: string, minutes: string) {
  await pressButton(app, 'New zone')
  await fillField(app, 'Name', name)
  await fillField(app, 'Fee', fee)
  await fillField(app, 'Time each way', minutes)
  await pressButton(app, 'Save')
  await expect(app.getByRole('button', { name: new RegExp(`^${name}`) })).toBeVisible()
}

type HouseCall = { name: string; email: string; zone: string; address: string }

/** Books the first offered time, which must be `expectedTime`. */
async function requestHouseCall(page: Page, url: string, call: HouseCall, expectedTime: string) {
  await page.goto(url)
  await pressButton(page, 'Choose a time')
  await page.getByRole('radio', { name: call.zone }).check()
  await expectAccessible(page)
  await pressButton(page, 'See times')
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(expectedTime)
  await page.getByRole('radio').first().check()
  await pressButton(page, 'Continue')
  await page.getByLabel('Full name').fill(call.name)
  await page.getByLabel('Email').fill(call.email)
  await page.getByLabel('Address').fill(call.address)
  await page.getByLabel('accept the policies').check()
  await pressButton(page, 'Request booking')
  await expect(page.getByText(call.address)).toBeVisible()
}

async function invoiceAndRecordPayment(app: Page, expectedTotal: string) {
  await pressButton(app, 'New invoice')
  await pressButton(app, 'Save draft')
  await expect(app.getByText('Balance due').last().locator('../..')).toContainText(expectedTotal)
  await pressButton(app, 'Record payment')
  await pressButton(app, 'Save payment')
  await expect(app.getByText('Paid', { exact: true }).last()).toBeVisible()
}

test('two house calls in a day, from first contact to paid', async ({
  artist,
  openApp,
  visitor,
}) => {
  test.slow()
  const { client, business } = artist
  const dana = { name: 'Dana Reyes', email: createEmail(), zone: 'Town', address: '7 Mill Road' }
  const tess = { name: 'Tess Moreau', email: createEmail(), zone: 'County', address: '9 Oak Lane' }
  await publishPage(artist)
  const zonesApp = await openApp(artist, '/travel-zones')
  await addZone(zonesApp, 'Town', '20', '15')
  await addZone(zonesApp, 'County', '45', '45')
  await expect.poll(async () => (await listTravelZones({ client })).data.items).toHaveLength(2)

  await requestHouseCall(visitor, business.page_url, dana, '10:00 AM')
  // 11:00, then the buffer, the trip back and the trip out.
  await requestHouseCall(visitor, business.page_url, tess, '12:15 PM')

  const home = await openApp(artist, '/')
  for (const { name } of [dana, tess]) await pressButton(home, new RegExp(`^Confirm.*${name}`))
  expect((await waitForMail(tess.email, /confirmed/)).text).toContain(tess.address)
  await home.clock.setSystemTime(getLocalInstant(1, '08:00'))
  await home.reload()
  await expect(home.getByText('Leave by 9:45 AM')).toBeVisible()
  await expect(home.getByText('Leave by 11:30 AM')).toBeVisible()
  await expect(home.getByRole('button', { name: 'On my way' })).toBeVisible()

  const [first, second] = (await listBookings({ client })).data.items
  const firstApp = await openApp(artist, `/bookings/${first?.id}`)
  await expect(firstApp.getByText('Total before tax').locator('../..')).toContainText('$170.00')
  await goOffline(firstApp)
  await pressButton(firstApp, 'Add mileage or an expense')
  await fillField(firstApp, 'Distance', '10')
  await firstApp.getByRole('switch', { name: 'Bill the client' }).click()
  await pressButton(firstApp, 'Save expense')
  await expect(firstApp.getByText('To bill')).toBeVisible()
  await goOnline(firstApp)
  await invoiceAndRecordPayment(firstApp, '$177.00')
  await invoiceAndRecordPayment(await openApp(artist, `/bookings/${second?.id}`), '$195.00')

  const invoices = (await listDocuments({ client })).data.items
  expect(invoices.map(({ status }) => status)).toEqual(['paid', 'paid'])
  expect((await listExpenses({ client })).data.items).toMatchObject([
    { invoice_id: invoices[1]?.id },
  ])
})

test('a series made offline syncs, and mails the client once', async ({ artist, openApp }) => {
  const { client } = artist
  const email = createEmail()
  const { data: dana } = await createClient({ client, body: { name: 'Dana Reyes', email } })
  const items = [{ name: 'Event makeup', duration_min: 60 }]
  const start_at = getLocalInstant(1, '10:00')
  const body = { client_id: dana.id, start_at, items, notify_client: false }
  const { data: booking } = await createBooking({ client, body })
  const app = await openApp(artist, `/bookings/${booking.id}`)
  await pressButton(app, 'More actions')
  await pressButton(app, 'Repeat weekly or monthly')
  await expect(app.getByText('All free')).toBeVisible()

  await goOffline(app)
  await pressButton(app, 'Book 6 visits')
  await expect(app.getByText(/^6 more visits/)).toBeVisible()
  await goOnline(app)

  await waitForMail(email, /regular appointments/)
  expect(await listMail(email)).toHaveLength(1)
  expect((await listBookings({ client })).data.items).toHaveLength(7)
})

test('a late cancellation keeps the deposit', async ({ demoArtist, openApp }) => {
  const booking_id = demoArtist.getDemoId('bookings', 'late-cancellation')
  const app = await openApp(demoArtist, `/bookings/${booking_id}`)

  await pressButton(app, 'Keep the $42.00 deposit')
  await pressButton(app, 'Keep deposit')

  await expect(app.getByText('Deposit kept')).toBeVisible()
  const invoices = await listDocuments({ client: demoArtist.client, query: { booking_id } })
  expect(invoices.data.items).toMatchObject([{ status: 'paid', totals_cents: { total: 4200 } }])
})
