import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import {
  connectPaymentAccount,
  createAvailabilityWindow,
  createService,
  getPayLink,
  listBookings,
  listPayments,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createArtist,
  createEmail,
  expect,
  expectAccessible,
  getLocalDate,
  test,
} from '../harness'

/** Publishes a service with a 30% deposit, and activates an account at the fake Stripe. */
async function publishPage({ client }: Artist, priceCents: number) {
  const weekday = new Date(getLocalDate(6)).getUTCDay()
  await createAvailabilityWindow({ client, body: { weekday, start_min: 540, end_min: 720 } })
  await createService({
    client,
    body: {
      name: 'Event makeup',
      duration_min: 60,
      price_cents: priceCents,
      deposit_type: 'percent',
      deposit_value: 30,
    },
  })
  await updateBusiness({ client, body: { published: true } })
  const { url } = (await connectPaymentAccount({ client })).data
  await fetch(url, { method: 'POST' })
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click()
}

async function openCheckout(page: Page, artist: Artist) {
  await page.goto(artist.business.page_url)
  await pressButton(page, 'Choose a time')
  await page.getByRole('radio').first().check()
  await pressButton(page, 'Continue')
  await page.getByLabel('Full name').fill('Dana Reyes')
  await page.getByLabel('Email').fill(createEmail())
  await page.getByLabel('accept the policies').check()
  await pressButton(page, 'Continue to payment')
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible()
}

async function expectConfirmedDeposit({ client }: Artist, amount_cents: number) {
  const payments = (await listPayments({ client })).data.items
  expect(payments).toMatchObject([{ amount_cents, status: 'succeeded', provider: 'stripe' }])
  expect((await listBookings({ client })).data.items).toMatchObject([{ status: 'confirmed' }])
}

test('a 30.00 deposit confirms the booking and appears in the app', async ({
  artist,
  visitor,
  openApp,
}) => {
  await publishPage(artist, 10_000)
  const app = await openApp(artist, '/money')

  await openCheckout(visitor, artist)
  await pressButton(visitor, 'Pay')

  await expectHeading(visitor, 'You’re booked')
  await expectConfirmedDeposit(artist, 3000)
  await expect(app.getByText('Gross $30.00 · Fee $1.17')).toBeVisible()
})

test('a deposit on ¥15,000 is ¥4,500, without JavaScript', async ({ openBrowser }) => {
  const artist = await createArtist({ country: 'JP', currency: 'JPY' })
  await publishPage(artist, 15_000)
  const visitor = await openBrowser({ javaScriptEnabled: false })

  await openCheckout(visitor, artist)
  await expectHeading(visitor, '¥4,500')
  await pressButton(visitor, 'Pay')

  await expectHeading(visitor, 'You’re booked')
  await expectConfirmedDeposit(artist, 4500)
})

test('a visitor whose card was declined can come back and pay', async ({ artist, visitor }) => {
  await publishPage(artist, 10_000)
  await openCheckout(visitor, artist)
  await pressButton(visitor, 'Decline the card')
  await visitor.getByRole('link', { name: 'Back' }).click()

  await visitor.getByRole('link', { name: 'Pay $30.00 deposit' }).click()
  await pressButton(visitor, 'Continue to payment')
  await pressButton(visitor, 'Pay')

  await expectHeading(visitor, 'You’re booked')
  await expectConfirmedDeposit(artist, 3000)
})

test('an abandoned checkout releases its slot', async ({ artist, visitor }) => {
  await publishPage(artist, 10_000)
  await openCheckout(visitor, artist)

  await pressButton(visitor, /^Abandon/)

  await expectHeading(visitor, 'Your time was released')
})

test('the pay-now code turns into "Paid" when the client pays with a tip', async ({
  demoArtist,
  visitor,
  openApp,
}) => {
  const document_id = demoArtist.getDemoId('documents', 'wedding')
  const app = await openApp(demoArtist, `/documents/${document_id}`)
  await pressButton(app, /Show a code to pay/)
  await expect(app.getByRole('img', { name: 'QR code of the pay page' })).toBeVisible()

  const link = await getPayLink({ client: demoArtist.client, query: { document_id } })
  await visitor.goto(String(link.data.url))
  await visitor.getByRole('radio', { name: /^15%/ }).check()
  await expectAccessible(visitor)
  await pressButton(visitor, 'Continue to payment')
  await pressButton(visitor, 'Pay')

  await expect(app.getByText('There’s nothing left to pay.')).toBeVisible()
})

test('the code at check-out takes the balance of a booking that has no invoice yet', async ({
  demoArtist,
  visitor,
  openApp,
}) => {
  const booking_id = demoArtist.getDemoId('bookings', 'bridget-past')
  const app = await openApp(demoArtist, `/bookings/${booking_id}/check-out`)
  await app.getByRole('tab', { name: /^Balance/ }).click()
  await pressButton(app, 'Show a code to pay')
  await pressButton(app, 'Show the code')
  await expect(app.getByRole('img', { name: 'QR code of the pay page' })).toBeVisible()

  const link = await getPayLink({ client: demoArtist.client, query: { booking_id } })
  await visitor.goto(String(link.data.url))
  await pressButton(visitor, 'Continue to payment')
  await pressButton(visitor, 'Pay')

  await pressButton(app, 'Done')
  await expect(app.getByText('Paid in full')).toBeVisible()
})

test('the artist refunds part of a card payment', async ({ demoArtist, openApp }) => {
  const paymentId = demoArtist.getDemoId('payments', 'wedding-deposit')
  const app = await openApp(demoArtist, `/payments/${paymentId}`)

  await pressButton(app, 'Refund to their card')
  await app.getByLabel('Amount').fill('24')
  await pressButton(app, 'Refund $24.00')

  await expect(app.getByText('−$24.00')).toBeVisible()
})

test('the artist shares the earnings as a CSV file', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/earnings-report')
  const download = app.waitForEvent('download')

  await pressButton(app, 'Share CSV')

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Gross.*Fee.*Net/i)
})

test('the artist connects Stripe in the browser', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/card-payments')
  await pressButton(app, 'Connect Stripe')
  const popup = app.context().waitForEvent('page')
  await pressButton(app, 'Yes, continue')

  await pressButton(await popup, 'Finish and activate')

  await expect(app.getByText('Card payments are on')).toBeVisible()
})
