import type { Page } from '@playwright/test'

import { getBooking, listPhotos } from '@/api/generated'

import { type Artist, expect, expectAccessible, goOffline, goOnline, test } from '../harness'
import { chooseInvalidFile, choosePortraits } from '../harness/portraits'

function getButton(app: Page, name: string) {
  return app.getByRole('button', { name, exact: true })
}

function getBookingId(artist: Artist): string {
  return artist.getDemoId('bookings', 'bridget-upcoming')
}

function getBookingPath(artist: Artist): string {
  return `/bookings/${getBookingId(artist)}`
}

async function listUploadedStages(artist: Artist) {
  const query = { booking_id: getBookingId(artist) }
  const { data } = await listPhotos({ client: artist.client, query })
  return data.items.filter((photo) => photo.width !== null).map((photo) => photo.stage)
}

test('two check-in photos show under the client’s Photos tab', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, getBookingPath(demoArtist))

  await choosePortraits(app, getButton(app, 'Check in'), 'bridal-before')
  await choosePortraits(app, app.getByRole('button', { name: 'Take another' }), 'rose')
  await expect.poll(() => listUploadedStages(demoArtist)).toEqual(['check_in', 'check_in'])
  await app.getByRole('button', { name: 'Done' }).click()

  const path = { booking_id: getBookingId(demoArtist) }
  const { data: booking } = await getBooking({ client: demoArtist.client, path })
  const secondDevice = await openApp(demoArtist, `/clients/${booking.client_id}?tab=photos`)
  const thumbnails = secondDevice.getByRole('button', { name: /^Check-in photo/ })
  await expect(thumbnails.locator('img')).toHaveCount(2)
  expect(booking.status).toBe('checked_in')
  await expectAccessible(secondDevice)
})

test('check-in photos can be skipped', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, getBookingPath(demoArtist))

  await choosePortraits(app, getButton(app, 'Check in'))
  await getButton(app, 'Skip photos').click()

  await expect(app.getByRole('button', { name: 'Check out' })).toBeVisible()
})

test('a photo taken offline uploads on reconnect', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, getBookingPath(demoArtist))
  await getButton(app, 'Check in').waitFor()
  await goOffline(app)

  await choosePortraits(app, getButton(app, 'Check in'), 'rose')
  await expect(getButton(app, 'Check-in photo 1, not uploaded yet').locator('img')).toBeVisible()
  await goOnline(app)

  await expect.poll(() => listUploadedStages(demoArtist)).toEqual(['check_in'])
})

test('a waiting upload survives a restart', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, getBookingPath(demoArtist))
  await app.route('**/media', (route) => route.abort())
  await choosePortraits(app, getButton(app, 'Check in'), 'rose')
  await app.getByRole('button', { name: 'Done' }).click()

  await app.reload()
  await expect(getButton(app, 'Check-in photo 1, not uploaded yet').locator('img')).toBeVisible()
  await app.unroute('**/media')

  await expect.poll(() => listUploadedStages(demoArtist), { timeout: 20_000 }).toEqual(['check_in'])
})

test('a file that is no image is refused with its reason', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, getBookingPath(demoArtist))

  await chooseInvalidFile(app, getButton(app, 'Check in'))
  await app.getByRole('button', { name: /1 file couldn’t be uploaded/ }).click()

  await expect(app.getByText('This file type isn’t supported.')).toBeVisible()
})

test('an upcoming client’s photos open offline unseen', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/clients')
  const { data } = await listPhotos({ client: demoArtist.client, query: { upcoming: true } })
  const countStoredFiles = async () => (await (await caches.open('files')).keys()).length
  // A continuity photo is also stored at its large size.
  const expectedCount = data.items.length + data.items.filter(({ angle }) => angle).length
  await expect.poll(() => app.evaluate(countStoredFiles)).toBeGreaterThanOrEqual(expectedCount)
  await app.getByRole('button', { name: /Dana Reyes/ }).waitFor()
  await goOffline(app)

  await app.getByRole('button', { name: /Dana Reyes/ }).click()
  await app.getByRole('tab', { name: 'Photos' }).click()

  await expect(getButton(app, 'Check-in photo 1').locator('img')).toBeVisible()
})

test('a double tap zooms the photo', async ({ demoArtist, openApp }) => {
  const app = await openApp(
    demoArtist,
    `/bookings/${demoArtist.getDemoId('bookings', 'dana-trial')}`,
  )
  await getButton(app, 'Check-out photo 1').click()
  const image = app.getByRole('img', { name: 'Check-out photo', exact: true }).last()
  await expect(image).toBeInViewport()
  const getWidth = async () => (await image.boundingBox())?.width ?? 0
  const initialWidth = await getWidth()

  await app.mouse.dblclick(200, 400, { delay: 30 })

  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth)
})

test('a logo from the profile editor shows on the booking page', async ({
  demoArtist,
  openApp,
  visitor,
}) => {
  const app = await openApp(demoArtist, '/business-profile')

  await choosePortraits(app, getButton(app, 'Add a logo'), 'teal')
  await getButton(app, 'Change logo').waitFor()
  await getButton(app, 'Save').click()

  await expect(async () => {
    await visitor.goto(demoArtist.business.page_url)
    await expect(visitor.locator('.brand-logo')).toHaveJSProperty('naturalWidth', 480, {
      timeout: 1000,
    })
  }).toPass()
})
