import type { Page } from '@playwright/test'

import {
  createBooking,
  createClient,
  createDocument,
  createTemplate,
  getBooking,
  listSentDocuments,
  listTemplates,
  updateInvoiceSettings,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  findLink,
  getLocalInstant,
  goOffline,
  goOnline,
  pressButton,
  test,
  waitForMail,
} from '../harness'

/** A requested booking in five days, a contract template and an intake form. */
async function createJob({ client }: Artist) {
  const email = createEmail()
  const { data: dana } = await createClient({ client, body: { name: 'Dana Reyes', email } })
  const { data: booking } = await createBooking({
    client,
    body: {
      client_id: dana.id,
      status: 'requested',
      start_at: getLocalInstant(5, '09:00'),
      items: [{ name: 'Bridal makeup', duration_min: 90, price_cents: 40000 }],
    },
  })
  const body = '1. The day\nMakeup for {client_name} on {event_date}, for {total}.'
  const { data: template } = await createTemplate({
    client,
    body: { type: 'contract', title: 'Bridal agreement', body },
  })
  await createTemplate({
    client,
    body: {
      type: 'intake',
      title: 'Skin form',
      fields: [{ label: 'Allergies', type: 'text', required: true, profile_field: 'allergies' }],
    },
  })
  return { email, booking, template }
}

async function sendFromBooking(app: Page, action: string) {
  await pressButton(app, 'Send paperwork')
  await pressButton(app, action)
  await pressButton(app, 'Continue to send')
  await pressButton(app, 'Send email')
}

async function signContract(page: Page) {
  await page.getByLabel('Type your full name to sign').fill('Dana Reyes')
  await page.getByLabel('I have read this agreement').check()
  await pressButton(page, 'Sign agreement')
}

test('acceptance check 8: a signed contract is locked', async ({ artist, openApp, visitor }) => {
  const { email, booking } = await createJob(artist)
  const app = await openApp(artist, `/bookings/${booking.id}`)
  await sendFromBooking(app, 'Send contract')

  await visitor.goto(findLink(await waitForMail(email, /Bridal agreement/), '/sign/'))
  await expectAccessible(visitor)
  await signContract(visitor)

  await expect(visitor.getByText('Signed, thank you.')).toBeVisible()
  await expect(visitor.getByRole('textbox')).toHaveCount(0)
  await expect(app.getByText('Signed and locked.')).toBeVisible()
  await pressButton(app, 'More actions')
  await expect(app.getByRole('button', { name: 'Send a new contract' })).toBeVisible()
  await expect(app.getByRole('button', { name: /Edit|Withdraw|Delete/ })).toHaveCount(0)
  const { data } = await listSentDocuments({ client: artist.client })
  expect(data.items).toMatchObject([{ status: 'signed', signed_at: expect.any(String) }])
  expect((await waitForMail(email, /signed copy/)).attachments).toHaveLength(1)
  expect((await waitForMail(artist.email, /signed Bridal/)).attachments).toHaveLength(1)
})

test('one link leads from quote to confirmed booking, with a stop in between', async ({
  artist,
  openApp,
  openBrowser,
  visitor,
}) => {
  const { client } = artist
  const { email, booking } = await createJob(artist)
  await updateInvoiceSettings({ client, body: { payment_instructions: 'Transfer to 4471' } })
  await createDocument({
    client,
    body: {
      type: 'quote',
      client_id: booking.client_id,
      booking_id: booking.id,
      deposit_percent: 30,
      line_items: [{ description: 'Bridal makeup', qty: '1', unit_cents: 50000 }],
    },
  })
  const app = await openApp(artist, `/bookings/${booking.id}`)
  await sendFromBooking(app, 'Send as one link')
  const linkUrl = findLink(await waitForMail(email, /Your paperwork/), '/manage/')

  await visitor.goto(linkUrl)
  await pressButton(visitor, 'Accept quote')
  await expect(visitor.getByText(/for \$500\.00/)).toBeVisible()
  await signContract(visitor)
  await expect(visitor.getByText('Step 3 of 4')).toBeVisible()
  await expectAccessible(visitor)
  await visitor.close()

  const laterVisit = await openBrowser({ javaScriptEnabled: false })
  await laterVisit.goto(linkUrl)
  await laterVisit.getByLabel('Allergies').fill('Latex')
  await pressButton(laterVisit, 'Send answers')
  await expect(laterVisit.getByText('Transfer to 4471')).toBeVisible()
  await expect(app.getByText('3 of 4 done')).toBeVisible()
  await expect(app.getByRole('alert').filter({ hasText: 'Allergy: Latex' })).toBeVisible()
  const path = { booking_id: booking.id }
  expect((await getBooking({ client, path })).data.status).toBe('requested')

  await pressButton(app, 'Record a payment')
  await app.getByLabel('Amount').fill('150')
  await pressButton(app, 'Save payment')

  await expect(app.getByText('4 of 4 done')).toBeVisible()
  expect((await getBooking({ client, path })).data.status).toBe('confirmed')
  await laterVisit.reload()
  await expect(laterVisit.getByRole('heading', { name: 'You’re all set' })).toBeVisible()
})

test('a template edit made offline is saved on reconnecting', async ({ artist, openApp }) => {
  const { template } = await createJob(artist)
  const app = await openApp(artist, '/templates')
  await pressButton(app, template.title)
  await goOffline(app)

  await app.getByLabel('Terms').fill('Agreed by ')
  await pressButton(app, 'Insert field')
  await pressButton(app, 'Client name')
  await pressButton(app, 'Save')
  await goOnline(app)

  const query = { type: 'contract' } as const
  await expect
    .poll(async () => (await listTemplates({ client: artist.client, query })).data.items[0]?.body)
    .toBe('Agreed by {client_name}')
})

test('the signed contract of a coming job opens offline', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/')
  await expect(app.getByText('Missing paperwork')).toBeVisible()
  await app.waitForLoadState('networkidle')
  await goOffline(app)

  await app.getByText('Dana Reyes').first().click()
  await pressButton(app, /Contract Signed/)

  await expect(app.getByText('Cancelling or postponing')).toBeVisible()
})
