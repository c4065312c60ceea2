import type { Page } from '@playwright/test'

import {
  createAvailabilityWindow,
  createBooking,
  createClient,
  createService,
  listBookings,
  updateBusiness,
} from '@/api/generated'

import {
  type Artist,
  createEmail,
  expect,
  findLink,
  getLocalDate,
  getLocalInstant,
  test,
  waitForMail,
} from '../harness'

const DAY_OFFSET = 6

/** Publishes a 60-minute service with a 15-minute buffer and one weekly window from 9:00 to 12:00. */
async function publishPage({ client }: Artist) {
  const weekday = new Date(getLocalDate(DAY_OFFSET)).getUTCDay()
  await createAvailabilityWindow({ client, body: { weekday, start_min: 540, end_min: 720 } })
  await createService({
    client,
    body: { name: 'Event makeup', duration_min: 60, buffer_min: 15, price_cents: 14000 },
  })
  await updateBusiness({ client, body: { published: true } })
}

async function bookNineOClock({ client }: Artist) {
  const { data } = await createClient({ client, body: { name: 'Tess Moreau' } })
  const items = [{ name: 'Event makeup', duration_min: 60, buffer_min: 15 }]
  const start_at = getLocalInstant(DAY_OFFSET, '09:00')
  await createBooking({ client, body: { client_id: data.id, start_at, items } })
}

async function countBookings({ client }: Artist) {
  return (await listBookings({ client })).data.items.length
}

async function openTimes(page: Page, artist: Artist) {
  await page.goto(artist.business.page_url)
  await page.getByRole('button', { name: 'Choose a time' }).click()
}

async function chooseTime(page: Page, time: string) {
  await page.getByRole('radio', { name: time }).check()
  await page.getByRole('button', { name: 'Continue' }).click()
}

async function fillDetails(page: Page, email = createEmail()) {
  await page.getByLabel('Full name').fill('Dana Reyes')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('accept the policies').check()
}

async function submitDetails(page: Page) {
  await page.getByRole('button', { name: 'Request booking' }).click()
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible()
}

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test('the first free slot after a 9:00 booking is 10:15', async ({ artist, openBrowser }) => {
      await publishPage(artist)
      await bookNineOClock(artist)
      const page = await openBrowser({ javaScriptEnabled })

      await openTimes(page, artist)

      await expect(page.getByRole('radio').first()).toHaveAccessibleName('10:15 AM')
    })

    test('a client books, then moves and cancels from the mail', async ({
      artist,
      openBrowser,
    }) => {
      await publishPage(artist)
      const page = await openBrowser({ javaScriptEnabled })
      const email = createEmail()

      await openTimes(page, artist)
      await chooseTime(page, '9:00 AM')
      await fillDetails(page, email)
      await page.getByLabel('Email').press('Enter')
      await expectHeading(page, 'Request sent')

      await page.goto(findLink(await waitForMail(email), '/manage/'))
      await page.getByRole('link', { name: 'Change time' }).click()
      await page.getByRole('radio', { name: '10:30 AM' }).check()
      await page.getByRole('button', { name: 'Move booking' }).click()
      await expect(page.getByText('10:30 AM – 11:30 AM')).toBeVisible()

      await page.getByRole('link', { name: 'Cancel booking' }).click()
      await page.getByRole('button', { name: 'Cancel booking' }).click()
      await expectHeading(page, 'Booking cancelled')
    })

    test('a taken slot keeps what the client typed', async ({ artist, openBrowser }) => {
      await publishPage(artist)
      const page = await openBrowser({ javaScriptEnabled })
      await openTimes(page, artist)
      await chooseTime(page, '9:00 AM')
      await fillDetails(page)
      await bookNineOClock(artist)

      await submitDetails(page)
      await expect(page.getByRole('alert')).toContainText('That time was just taken')
      await chooseTime(page, '10:15 AM')

      await expect(page.getByLabel('Full name')).toHaveValue('Dana Reyes')
      expect(page.url()).not.toContain('Dana')
      await submitDetails(page)
      await expectHeading(page, 'Request sent')
    })
  })
}

test('a lost response shows a retry message and makes no duplicate', async ({
  artist,
  visitor,
}) => {
  await publishPage(artist)
  await openTimes(visitor, artist)
  await chooseTime(visitor, '9:00 AM')
  await fillDetails(visitor)
  await visitor.route(
    artist.business.page_url,
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )

  await submitDetails(visitor)
  await expect(visitor.getByRole('alert')).toContainText('That didn’t go through')
  await submitDetails(visitor)

  await expectHeading(visitor, 'Request sent')
  expect(await countBookings(artist)).toBe(1)
})
