import { createClient, createDocument, sendDocument } from '@/api/generated'

import { expect, expectAccessible, test, type Artist } from '../harness'

async function createInvoiceUrl({ client }: Artist) {
  const { data } = await createClient({ client, body: { name: 'Dana Reyes' } })
  const line_items = [{ description: 'Event makeup', qty: '1', unit_cents: 14000 }]
  const draft = await createDocument({
    client,
    body: { type: 'invoice', client_id: data.id, line_items },
  })
  const invoice = await sendDocument({
    client,
    path: { document_id: draft.data.id },
    body: { channel: 'link' },
  })
  return String(invoice.data.public_url)
}

test('a client’s view reaches the bell live, and its row opens the invoice', async ({
  artist,
  openApp,
  visitor,
}) => {
  const invoiceUrl = await createInvoiceUrl(artist)
  const app = await openApp(artist, '/')
  await expect(app.getByRole('button', { name: 'Activity', exact: true })).toBeVisible()

  await visitor.goto(invoiceUrl)

  await app.getByRole('button', { name: 'Activity, 1 unread' }).click()
  await app.getByRole('button', { name: /^Unread. Dana Reyes. Viewed Invoice/ }).click()
  await expect(app).toHaveURL(/\/documents\//)
})

test('marking all as read clears the bell on a second device', async ({ demoArtist, openApp }) => {
  const firstDevice = await openApp(demoArtist, '/activity')
  const secondDevice = await openApp(demoArtist, '/')
  await expect(secondDevice.getByRole('button', { name: /^Activity, \d+ unread/ })).toBeVisible()
  await expectAccessible(firstDevice)

  await firstDevice.getByRole('button', { name: 'Mark all as read' }).click()

  await expect(secondDevice.getByRole('button', { name: 'Activity', exact: true })).toBeVisible()
})
