import { createClient, listClients } from '@/api/generated'

import { expect, expectAccessible, goOffline, goOnline, test } from '../harness'

test('notes edited offline appear on a second device after reconnecting', async ({
  artist,
  openApp,
}) => {
  const { data: dana } = await createClient({ client: artist.client, body: { name: 'Dana Reyes' } })
  const phone = await openApp(artist, `/clients/${dana.id}?tab=notes`)
  const tablet = await openApp(artist, `/clients/${dana.id}?tab=notes`)
  await expect(phone.getByText('No private notes')).toBeVisible()
  await goOffline(phone)

  await phone.getByRole('button', { name: 'Add notes' }).click()
  await phone.getByRole('textbox', { name: 'Private notes' }).fill('Prefers dewy skin')
  await phone.getByRole('button', { name: 'Save' }).click()

  await expect(phone.getByText('Only you see these', { exact: true })).toBeVisible()
  await expect(phone.getByText('Prefers dewy skin')).toBeVisible()
  await expect(tablet.getByText('No private notes')).toBeVisible()

  await goOnline(phone)

  await expect(tablet.getByText('Prefers dewy skin')).toBeVisible()
})

test('a new client opens on an accessible profile', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/clients')

  await app.getByRole('button', { name: 'Add client' }).click()
  await app.getByRole('textbox', { name: 'Name' }).fill('Dana Reyes')
  await app.getByRole('textbox', { name: 'Allergies' }).fill('Latex')
  await app.getByRole('button', { name: 'Save client' }).click()

  await expect(app.getByRole('heading', { name: 'Dana Reyes' })).toBeVisible()
  await expectAccessible(app)
})

test('merging a suggested duplicate keeps both allergies', async ({ artist, openApp }) => {
  for (const allergies of ['Latex', 'Lanolin']) {
    await createClient({ client: artist.client, body: { name: 'Dana Reyes', allergies } })
  }
  const app = await openApp(artist, '/clients')

  await app.getByRole('button', { name: '1 possible duplicate' }).click()
  await app.getByRole('button', { name: 'Merge', exact: true }).click()
  await app.getByRole('button', { name: 'Merge into one client' }).click()

  await expect(app.getByText('Latex Lanolin')).toBeVisible()
})

test('deleting a client removes it from the server', async ({ artist, openApp }) => {
  await createClient({ client: artist.client, body: { name: 'Dana Reyes' } })
  const app = await openApp(artist, '/clients')

  await app.getByRole('button', { name: 'Dana Reyes' }).click()
  await app.getByRole('button', { name: 'More actions' }).click()
  await app.getByRole('button', { name: /Delete$/ }).click()
  await app.getByRole('button', { name: 'Delete client' }).click()

  await expect(app.getByText('Start your client book')).toBeVisible()
  await expect
    .poll(async () => (await listClients({ client: artist.client })).data.items)
    .toEqual([])
})

test('an import uses the corrected column mapping', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/clients/import')
  const buffer = Buffer.from('Name;Reacts to\nDana Reyes;Latex\n;Nickel\n')

  const chooserPromise = app.waitForEvent('filechooser')
  await app.getByRole('button', { name: 'Choose a file' }).click()
  await (await chooserPromise).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer })
  await app.getByRole('button', { name: 'Reacts to, Don’t import' }).click()
  await app.getByRole('radio', { name: 'Allergies' }).click()
  await app.getByRole('button', { name: 'Import 1 client' }).click()

  await expect(app.getByText('1 client added')).toBeVisible()
  await expect(app.getByText('Row 3 · No name')).toBeVisible()
  const { data } = await listClients({ client: artist.client })
  expect(data.items).toMatchObject([{ name: 'Dana Reyes', allergies: 'Latex' }])
})
