import type { Page } from '@playwright/test'

import {
  createAvailabilityWindow,
  createService,
  getDocument,
  listBookings,
  listTimelines,
  updateBridalSettings,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  expectAccessible,
  findLink,
  getLocalDate,
  goOffline,
  goOnline,
  pressButton,
  test,
  waitForMail,
} from '../harness'

const WEDDING_DAY_OFFSET = 400

async function goBack(app: Page) {
  await app.getByRole('button', { name: 'Back', exact: true }).last().click()
}

async function setUpBridalBusiness({ client }: Artist) {
  const addService = async (name: string, duration_min: number, price_cents: number) =>
    (await createService({ client, body: { name, duration_min, price_cents } })).data.id
  const body = {
    bride_service_id: await addService('Bridal makeup', 75, 25_000),
    party_service_id: await addService('Party makeup', 45, 12_500),
    early_start_fee_cents: 5000,
  }
  await updateBridalSettings({ client, body })
  await createAvailabilityWindow({ client, body: { weekday: 2, start_min: 540, end_min: 720 } })
  await updateBusiness({ client, body: { published: true } })
}

async function askAboutWedding(visitor: Page, artist: Artist, email: string) {
  await visitor.goto(artist.business.page_url)
  await visitor.getByRole('link', { name: 'Ask about a date' }).click()
  await expectAccessible(visitor)
  await visitor.getByLabel('Date', { exact: true }).fill(getLocalDate(WEDDING_DAY_OFFSET))
  await visitor.getByLabel('Everyone ready by').fill('13:00')
  await visitor.getByLabel('How many people').fill('7')
  await visitor.getByLabel('Venue').fill('Hollow Oak Farm')
  await visitor.getByLabel('Full name').fill('Nina Castell')
  await visitor.getByLabel('Email').fill(email)
  await pressButton(visitor, 'Send inquiry')
  await expect(visitor.getByRole('heading', { name: 'Inquiry sent' })).toBeVisible()
}

/** The preview's share sheet copies a link to the clipboard. */
async function readSharedLink(app: Page, path: string): Promise<string> {
  const readClipboard = () => app.evaluate(() => navigator.clipboard.readText())
  await expect.poll(readClipboard).toContain(path)
  return readClipboard()
}

async function recordPayment(app: Page, expectedAmount: string) {
  await pressButton(app, /^Record (a )?payment/)
  await expect(app.getByRole('textbox', { name: 'Amount', exact: true })).toHaveValue(
    expectedAmount,
  )
  await pressButton(app, 'Save payment')
  await expect(app.getByRole('button', { name: 'Save payment' })).toBeHidden()
}

test('a seven-person wedding goes from inquiry to paid', async ({ artist, openApp, visitor }) => {
  const email = createEmail()
  await setUpBridalBusiness(artist)
  await askAboutWedding(visitor, artist, email)
  const app = await openApp(artist, '/')
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write'])

  await test.step('one tap books the inquiry, with a timeline and a quote', async () => {
    await pressButton(app, /Nina Castell.*Day is free/)
    await pressButton(app, 'Book with a quote')
    await expect(app.getByText(/6:45.AM–1:00.PM/).last()).toBeVisible()
  })

  await test.step('the quote with travel is 1,110.00, and the bride accepts it', async () => {
    await pressButton(app, /QUO-0001/)
    await pressButton(app, 'More actions')
    await app.getByRole('button', { name: 'Edit', exact: true }).last().click()
    await pressButton(app, 'Add line item')
    await pressButton(app, /^Write your own/)
    await app.getByRole('textbox', { name: 'Description', exact: true }).fill('Travel fee')
    await app.getByRole('textbox', { name: 'Unit price', exact: true }).fill('60')
    await pressButton(app, 'Done')
    await pressButton(app, 'Save draft')
    await pressButton(app, 'Send link')
    await pressButton(app, 'Send email')
    await visitor.goto(findLink(await waitForMail(email, /QUO-0001/), '/pay/'))
    await expect(visitor.getByText('$1,110.00').first()).toBeVisible()
    await pressButton(visitor, 'Accept quote')
    await expect(app.getByText('Accepted', { exact: true }).last()).toBeVisible()
  })

  await test.step('the deposit of 333.00 confirms the booking', async () => {
    await pressButton(app, 'Make invoice')
    await expect(app.getByText('INV-0001').last()).toBeVisible()
    await recordPayment(app, '333.00')
    const [booking] = (await listBookings({ client: artist.client })).data.items
    await app.goto(new URL(`/bookings/${booking?.id}`, app.url()).href)
    await expect(app.getByText('Confirmed', { exact: true }).first()).toBeVisible()
  })

  await test.step('a bridesmaid’s allergy reaches the booking through the party link', async () => {
    await pressButton(app, /Share one form with everyone/)
    await pressButton(app, /Standard questions/)
    await visitor.goto(await readSharedLink(app, '/party/'))
    await expectAccessible(visitor)
    await visitor.getByLabel('Your name').fill('Tess Moreau')
    await visitor.getByLabel(/allergies/).fill('Lanolin')
    await pressButton(visitor, 'Send answers')
    await pressButton(app, /^Tess Moreau/)
    await pressButton(app, 'Match to Person 2')
    await expect(app.getByText('Tess Moreau’s allergy: Lanolin')).toBeVisible()
  })

  await test.step('one more person makes 1,235.00', async () => {
    await pressButton(app, 'Add person')
    await app.getByRole('textbox', { name: 'Name', exact: true }).fill('Zuri Bell')
    await pressButton(app, 'Save person')
    await pressButton(app, 'Update invoice')
    await expect(app.getByText('The invoice is now $1,235.00')).toBeVisible()
  })

  await test.step('the live timeline has the new person and no allergy', async () => {
    await pressButton(app, /^Timeline/)
    await pressButton(app, 'Send timeline')
    await pressButton(app, /Share a live link/)
    await visitor.goto(await readSharedLink(app, '/timeline/'))
    await expectAccessible(visitor)
    await expect(visitor.getByRole('listitem').first()).toContainText('6:00 AM')
    await expect(visitor.getByText('Zuri Bell')).toBeVisible()
    await expect(visitor.getByText('Lanolin')).toHaveCount(0)
    await goBack(app)
  })

  await test.step('the balance of 902.00 pays the invoice', async () => {
    await pressButton(app, /INV-0001/)
    await recordPayment(app, '902.00')
    await expect(app.getByText('Paid', { exact: true }).last()).toBeVisible()
  })
})

test('a declined inquiry is answered by mail', async ({ artist, openApp, visitor }) => {
  const email = createEmail()
  await setUpBridalBusiness(artist)
  await askAboutWedding(visitor, artist, email)
  const app = await openApp(artist, '/')

  await pressButton(app, /Nina Castell/)
  await pressButton(app, 'Decline')
  await pressButton(app, 'Send and decline')

  expect((await waitForMail(email, /^About /)).text).toContain('not available')
})

test('an inquiry booked offline has its quote after reconnecting', async ({
  artist,
  openApp,
  visitor,
}) => {
  await setUpBridalBusiness(artist)
  await askAboutWedding(visitor, artist, createEmail())
  const app = await openApp(artist, '/')
  await pressButton(app, /Nina Castell.*Day is free/)
  await expect(app.getByRole('button', { name: 'Book with a quote' })).toBeEnabled()
  await goOffline(app)

  await pressButton(app, 'Book with a quote')
  await expect(app.getByText(/Ready by 1:00.PM · 1 artist/)).toBeVisible()
  await goOnline(app)

  await expect(app.getByText(/QUO-0001/).last()).toBeVisible()
})

test('ticks and a delay made offline reach the live link', async ({
  demoArtist,
  openApp,
  visitor,
}) => {
  const [timeline] = (await listTimelines({ client: demoArtist.client })).data.items
  const app = await openApp(demoArtist, `/bookings/${timeline?.booking_id}/on-the-day`)
  await expect(app.getByText('Now with Maren')).toBeVisible()
  await goOffline(app)

  await pressButton(app, 'Elena Reyes is done')
  await pressButton(app, 'Running 10 minutes late')
  await goOnline(app)

  await expect(async () => {
    await visitor.goto(timeline?.public_url ?? '')
    expect(await visitor.getByRole('listitem').allTextContents()).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/8:15 AM.*Elena Reyes.*Ready/s),
        expect.stringMatching(/9:10 AM.*Priya Nair/s),
      ]),
    )
  }).toPass()
})

test('postponing offers to move the due date', async ({ demoArtist, openApp }) => {
  const { client } = demoArtist
  const path = { document_id: demoArtist.getDemoId('documents', 'wedding') }
  const getDueDateMs = async () =>
    Date.parse((await getDocument({ client, path })).data.due_date ?? '')
  const previousDueDateMs = await getDueDateMs()
  const app = await openApp(
    demoArtist,
    `/projects/${demoArtist.getDemoId('projects', 'Dana Reyes')}`,
  )
  await expect(app.getByText('Wedding morning', { exact: true })).toBeVisible()

  await pressButton(app, 'More actions')
  await pressButton(app, /^Postpone/)
  await pressButton(app, /^Date, /)
  await app.getByTestId('date-time-input').fill(getLocalDate(91))
  await pressButton(app, 'Done')
  await pressButton(app, 'Move booking')
  await pressButton(app, 'Move due dates')

  await expect.poll(getDueDateMs).toBe(previousDueDateMs + 91 * 86_400_000)
})
