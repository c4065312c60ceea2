import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { getAccount, sendMagicLink, sendPasswordReset } from '@/api/generated'

import {
  type Account,
  createArtist,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  findLink,
  test,
  waitForMail,
} from '../harness'

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click()
}

async function waitForCodeLink(email: string, subjectPattern?: RegExp) {
  return findLink(await waitForMail(email, subjectPattern), 'code=')
}

async function openMailedLink(page: Page, email: string) {
  await page.goto(await waitForCodeLink(email))
  await page.getByRole('link', { name: 'Open Brushbook' }).click()
}

async function expectHome(page: Page, firstName: string) {
  await expect(
    page.getByRole('heading', { name: new RegExp(`^Good .*${firstName}`) }),
  ).toBeVisible()
}

async function expectDeleted({ client }: Account) {
  await expect(getAccount({ client })).rejects.toThrow('token_revoked')
}

async function downloadFrom(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download')
  await page.getByRole('button', { name: buttonName }).click({ timeout: 60_000 })
  return readFile(await (await download).path())
}

test('a pasted magic link signs in', async ({ artist, openApp }) => {
  const app = await openApp(null)
  await fillField(app, 'Email', artist.email)
  await clickButton(app, 'Email me a sign-in link')

  await fillField(app, 'Or paste the link here', await waitForCodeLink(artist.email))

  await expectHome(app, 'Ada')
})

test('a reset link on a signed-in phone sets the password and keeps the session', async ({
  artist,
  openApp,
}) => {
  const app = await openApp(artist)
  await sendPasswordReset({ client: artist.client, body: { email: artist.email } })
  await openMailedLink(app, artist.email)

  await fillField(app, 'New password', 'a brand new password')
  await clickButton(app, 'Save password')

  await expectHome(app, 'Ada')
})

test('another account’s link switches accounts after a question', async ({ artist, openApp }) => {
  const otherArtist = await createArtist({ artist_name: 'Bea Stone' })
  const app = await openApp(artist)
  await sendMagicLink({ client: artist.client, body: { email: otherArtist.email } })
  await openMailedLink(app, otherArtist.email)

  await clickButton(app, 'Sign in with this link')

  await expectHome(app, 'Bea')
})

test('the email changes once its link is opened', async ({ artist, openApp }) => {
  const newEmail = createEmail()
  const app = await openApp(artist, '/account/email')
  await fillField(app, 'New email', newEmail)
  await fillField(app, 'Current password', artist.password)
  await clickButton(app, 'Email me a link')

  await fillField(app, 'Or paste the link here', await waitForCodeLink(newEmail))
  await clickButton(app, 'Done')

  await expect(app.getByRole('button', { name: newEmail })).toBeVisible()
})

test('the worker builds an export that the app shares as a ZIP', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/account/export')

  await clickButton(app, 'Start export')

  expect((await downloadFrom(app, 'Save or share the ZIP')).includes('clients.csv')).toBe(true)
})

test('the page’s QR code is shared as a PNG', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/booking-page/qr-code')

  const image = await downloadFrom(app, 'Share as an image')

  expect(image.subarray(1, 4).toString()).toBe('PNG')
})

test('the account is deleted in the app with its password', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/account')
  await app.getByRole('button', { name: /^Delete account/ }).click()
  await fillField(app, 'Enter your password to continue', artist.password)

  await clickButton(app, 'Delete my account')
  await clickButton(app, 'Delete everything')

  await expect(app.getByRole('heading', { name: 'Welcome back' })).toBeVisible()
  await expectDeleted(artist)
})

test('the account is deleted from the web page with a mailed link', async ({ artist, visitor }) => {
  await visitor.goto('/delete-account')
  await expectAccessible(visitor)
  await visitor.getByLabel('Email').fill(artist.email)
  await clickButton(visitor, 'Continue')

  await visitor.goto(await waitForCodeLink(artist.email))
  await visitor.getByRole('checkbox').check()
  await clickButton(visitor, 'Delete my account')

  await expect(visitor.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible()
  await expectDeleted(artist)
})
