import type { Page } from '@playwright/test'

import {
  createAvailabilityWindow,
  createService,
  listBookings,
  listClients,
  listDocuments,
  listLooks,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  getButton,
  getLocalDate,
  goOffline,
  goOnline,
  pressButtons,
  test,
} from '../harness'
import { RequestTracker } from '../harness/network'
import { choosePortraits } from '../harness/portraits'

const IDLE_DURATION_MS = 1000

async function publishPage({ client }: Artist) {
  const weekday = new Date(getLocalDate(1)).getUTCDay()
  await createAvailabilityWindow({ client, body: { weekday, start_min: 600, end_min: 960 } })
  const body = { name: 'Event makeup', duration_min: 60, price_cents: 12000 }
  await createService({ client, body })
  await updateBusiness({ client, body: { published: true, min_notice_h: 0 } })
}

async function requestBooking(page: Page, url: string) {
  await page.goto(url)
  await pressButtons(page, 'Choose a time')
  await page.getByRole('radio').first().check()
  await pressButtons(page, 'Continue')
  await page.getByLabel('Full name').fill('Dana Reyes')
  await page.getByLabel('Email').fill(createEmail())
  await page.getByLabel('accept the policies').check()
  await pressButtons(page, 'Request booking')
  await page.waitForURL(/manage/)
}

async function checkInAndOut(app: Page) {
  await choosePortraits(app, getButton(app, 'Check in'))
  await pressButtons(app, 'Skip photos')
  await choosePortraits(app, getButton(app, 'Check out'), 'rose')
  await pressButtons(app, 'Next: look')
}

async function payBalance(app: Page) {
  await pressButtons(app, 'Next: balance', 'Record a payment', 'Save payment')
  await expect(app.getByText('Paid in full')).toBeVisible()
  await pressButtons(app, 'Next: rebook')
}

test('a returning client, from first contact to paid', async ({ artist, openApp, visitor }) => {
  test.slow()
  const { client } = artist
  const getBookings = async () => (await listBookings({ client })).data.items
  await publishPage(artist)
  await requestBooking(visitor, artist.business.page_url)

  await test.step('the first visit records the look, is paid and rebooks', async () => {
    const app = await openApp(artist, `/bookings/${(await getBookings())[0]?.id}`)
    await pressButtons(app, 'Confirm')
    await checkInAndOut(app)
    await pressButtons(app, /Record the look/, 'Add a product')
    await app.getByRole('textbox', { name: 'Product', exact: true }).fill('Satin foundation')
    await app.getByRole('textbox', { name: 'Shade' }).fill('Amber 34')
    await app.getByRole('radio', { name: 'Amber' }).click()
    await pressButtons(app, /^Save$/)
    await app.getByTestId('face-zone-cheeks').first().click()
    await app.getByRole('radio', { name: 'Coral' }).click()
    await expectAccessible(app)
    await pressButtons(app, 'Save look')
    await payBalance(app)
    await pressButtons(app, /^Book .*10:00/, 'Finish')
    await expect.poll(getBookings).toHaveLength(2)
  })

  await test.step('the second visit copies the look and is paid', async () => {
    const app = await openApp(artist, `/bookings/${(await getBookings())[1]?.id}`)
    await expect(app.getByRole('heading', { name: 'Last time' })).toBeVisible()
    await expect(app.getByText('Amber 34')).toBeVisible()
    await checkInAndOut(app)
    await pressButtons(app, 'Copy this look')
    await expectAccessible(app)
    await payBalance(app)
    await pressButtons(app, 'Finish')
  })

  const expectedLook = {
    products: [{ shade: 'Amber 34' }],
    face_colors: { skin: '#C89565', cheek_left: '#EA7865' },
  }
  const expectedInvoice = { status: 'paid', totals_cents: { total: 12000 } }
  expect((await listLooks({ client })).data.items).toMatchObject([expectedLook, expectedLook])
  expect((await listDocuments({ client })).data.items).toMatchObject([
    expectedInvoice,
    expectedInvoice,
  ])
  expect((await listClients({ client })).data.items).toMatchObject([
    { products_used: ['Satin foundation, Amber 34'] },
  ])
})

test('an upcoming client’s last look opens offline unseen, and its copy syncs', async ({
  demoArtist,
  openApp,
}) => {
  const app = await openApp(demoArtist, '/')
  const imaniRow = app.getByRole('button', { name: /Imani Cole/ }).first()
  const requests = new RequestTracker(app)
  await app.reload()
  await imaniRow.waitFor()
  await requests.waitUntilIdle(IDLE_DURATION_MS)
  await goOffline(app)

  await imaniRow.click()
  await expect(app.getByText('Espresso 52')).toBeVisible()
  await pressButtons(app, 'Copy this look')
  await goOnline(app)

  const query = { client_ids: [demoArtist.getDemoId('clients', 'Imani Cole')] }
  await expect
    .poll(async () => (await listLooks({ client: demoArtist.client, query })).data.items)
    .toHaveLength(2)
})
