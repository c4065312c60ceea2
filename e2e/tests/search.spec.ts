import { createClient, createDocument } from '@/api/generated'

import { expect, test } from '../harness'

test('searching a surname lists the client and the invoice', async ({ artist, openApp }) => {
  const { client } = artist
  const { data: dana } = await createClient({ client, body: { name: 'Dana Reyes' } })
  const line_items = [{ description: 'Event makeup', qty: '1', unit_cents: 10000 }]
  await createDocument({ client, body: { type: 'invoice', client_id: dana.id, line_items } })
  const app = await openApp(artist, '/')

  await app.getByRole('button', { name: 'Search everything' }).click()
  await app.getByRole('searchbox').fill('Reyes')

  await expect(app.getByRole('button', { name: /^Dana Reyes/ })).toBeVisible()
  await expect(app.getByRole('button', { name: /INV-0001/ })).toBeVisible()
})
