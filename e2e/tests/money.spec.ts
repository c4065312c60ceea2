import type { Page } from '@playwright/test'

import { createClient, createDocument, sendDocument, type DocumentCreate } from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  findLink,
  goOffline,
  goOnline,
  pressButton,
  test,
  waitForMail,
} from '../harness'

async function addClient({ client }: Artist, email = createEmail()) {
  return (await createClient({ client, body: { name: 'Dana Reyes', email } })).data
}

async function addDocument(artist: Artist, values: Partial<DocumentCreate> = {}) {
  const client_id = (await addClient(artist)).id
  const line_items = [{ description: 'Event makeup', qty: '1', unit_cents: 19800 }]
  const body = { client_id, line_items, ...values }
  return (await createDocument({ client: artist.client, body })).data
}

async function addLineItem(app: Page, qty: string, price: string) {
  await pressButton(app, 'Add line item')
  await fillField(app, 'Description', 'Event makeup')
  await fillField(app, 'Quantity', qty)
  await fillField(app, 'Unit price', price)
  await pressButton(app, 'Done')
}

async function recordPayment(app: Page, amount: string) {
  await pressButton(app, 'Record payment')
  await fillField(app, 'Amount', amount)
  await pressButton(app, 'Save payment')
}

test('acceptance check 4: 2 × 100.00, less 20.00, with 10% tax is 198.00', async ({
  artist,
  openApp,
  visitor,
}) => {
  const email = createEmail()
  const app = await openApp(
    artist,
    `/documents/new?client_id=${(await addClient(artist, email)).id}`,
  )

  await addLineItem(app, '2', '100')
  await fillField(app, 'Discount', '20')
  await fillField(app, 'Tax', '10')
  await pressButton(app, 'Save draft')
  await pressButton(app, 'Send link')
  await pressButton(app, 'Send email')
  await visitor.goto(findLink(await waitForMail(email, /INV-0001/), '/pay/'))

  for (const page of [app, visitor]) {
    await expect(page.getByText('Tax, 10% of $180.00').locator('../..')).toContainText('$18.00')
    await expect(page.getByText('Balance due').locator('../..')).toContainText('$198.00')
  }
})

test('acceptance check 5: a payment of 50.00 leaves 148.00, part paid', async ({
  artist,
  openApp,
}) => {
  const app = await openApp(artist, `/documents/${(await addDocument(artist)).id}`)

  await recordPayment(app, '50')

  await expect(app.getByText('Part paid').last()).toBeVisible()
  await expect(app.getByText('Balance due').locator('../..')).toContainText('$148.00')
})

test('reversing a payment reopens a paid invoice', async ({ artist, openApp }) => {
  const app = await openApp(artist, `/documents/${(await addDocument(artist)).id}`)
  await recordPayment(app, '198')

  await pressButton(app, /Cash.*198/)
  await pressButton(app, /entered by mistake/)
  await app.getByTestId('confirmation-confirm').click()

  await expect(app.getByText('Balance due').locator('../..')).toContainText('$198.00')
})

test('a quote that the client accepts becomes an invoice', async ({ artist, openApp, visitor }) => {
  const path = { document_id: (await addDocument(artist, { type: 'quote' })).id }
  const { data: quote } = await sendDocument({ client: artist.client, path, body: {} })
  await visitor.goto(`/pay/${quote.public_token}`)
  await expectAccessible(visitor)

  await pressButton(visitor, 'Accept quote')
  await expect(visitor.getByText('Quote accepted.')).toBeVisible()
  const app = await openApp(artist, `/documents/${quote.id}`)
  await pressButton(app, 'Make invoice')

  await expect(app.getByText('INV-0001').last()).toBeVisible()
})

test('a draft made offline gets its number on reconnecting', async ({ artist, openApp }) => {
  const app = await openApp(artist, `/documents/new?client_id=${(await addClient(artist)).id}`)
  await addLineItem(app, '1', '140')
  await goOffline(app)

  await pressButton(app, 'Save draft')
  await expect(app.getByText('Number pending')).toBeVisible()
  await goOnline(app)

  await expect(app.getByText('INV-0001')).toBeVisible()
})

test('Share PDF hands over the invoice as a file', async ({ artist, openApp }) => {
  const app = await openApp(artist, `/documents/${(await addDocument(artist)).id}`)
  const download = app.waitForEvent('download')

  await pressButton(app, 'More actions')
  await pressButton(app, 'Share PDF')

  expect((await download).suggestedFilename()).toBe('INV-0001.pdf')
})
