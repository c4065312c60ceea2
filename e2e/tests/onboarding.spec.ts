import { randomUUID } from 'node:crypto'

import type { Locator, Page } from '@playwright/test'

import { getBusiness } from '@/api/generated'

import { createAccount, createEmail, expect, findLink, test, waitForMail } from '../harness'

const MAX_TAP_COUNT = 24

/** Drives the app, and counts each tap, including the one that focuses a field. */
class TapCounter {
  tapCount = 0

  constructor(readonly page: Page) {}

  async tap(locator: Locator) {
    this.tapCount += 1
    await locator.click()
  }

  tapButton(name: string) {
    return this.tap(this.page.getByRole('button', { name, exact: true }))
  }

  async fillField(label: string, text: string) {
    const field = this.page.getByRole('textbox', { name: label, exact: true })
    await this.tap(field)
    await field.fill(text)
  }

  async openMailedLink(url: string) {
    this.tapCount += 1
    await this.page.goto(url)
    await this.tap(this.page.getByRole('link', { name: 'Open Brushbook' }))
  }
}

async function signUpAndVerify(driver: TapCounter) {
  const email = createEmail()
  await driver.tapButton('Create an account')
  await driver.fillField('Email', email)
  await driver.fillField('Password', 'correct horse battery')
  await driver.tapButton('Create account')
  await driver.openMailedLink(findLink(await waitForMail(email), 'code='))
}

async function setUpAndPublish(driver: TapCounter, businessName: string) {
  await driver.fillField('Your name', 'Ada Lane')
  await driver.fillField('Business name', businessName)
  await driver.tapButton('Continue')
  await driver.tap(driver.page.getByRole('radio', { name: 'Forest' }))
  await driver.tapButton('Continue')
  await driver.tap(driver.page.getByRole('checkbox', { name: 'Freelance' }))
  await driver.tapButton('Finish setup')
  await driver.tapButton('Preview your page')
  await driver.tapButton('Publish')
  await expect(driver.page.getByRole('switch', { name: 'Open to clients' })).toBeChecked()
}

async function requestBooking(visitor: Page, pagePath: string, email: string) {
  await visitor.goto(pagePath)
  await visitor.getByRole('checkbox', { name: /Event makeup/ }).check()
  await visitor.getByRole('button', { name: 'Choose a time' }).click()
  await visitor.getByRole('radio').first().check()
  await visitor.getByRole('button', { name: 'Continue' }).click()
  await visitor.getByLabel('Full name').fill('Dana Reyes')
  await visitor.getByLabel('Email').fill(email)
  await visitor.getByLabel('accept the policies').check()
  await visitor.getByRole('button', { name: 'Request booking' }).click()
  await expect(visitor.getByRole('heading', { name: 'Request sent' })).toBeVisible()
}

test('an artist signs up, publishes in under 25 taps, and confirms a client’s booking', async ({
  openApp,
  visitor,
}) => {
  test.slow()
  const suffix = randomUUID().slice(0, 6)
  const clientEmail = createEmail()
  const app = await openApp(null)
  const driver = new TapCounter(app)

  await signUpAndVerify(driver)
  await setUpAndPublish(driver, `Ada Lane ${suffix}`)
  expect(driver.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT)

  await requestBooking(visitor, `/book/ada-lane-${suffix}`, clientEmail)
  await app.getByRole('button', { name: 'Back' }).click()
  await app.getByRole('button', { name: /^Confirm/ }).click()

  expect((await waitForMail(clientEmail, /confirmed/i)).text).toContain('Event makeup')
})

test('publishing is blocked without a service and a booking window', async ({
  artist,
  openApp,
}) => {
  const app = await openApp(artist, '/booking-page')

  await app.getByRole('button', { name: 'Publish' }).click()

  await expect(app.getByText('Add a visible service and a booking window')).toBeVisible()
  expect((await getBusiness({ client: artist.client })).data.published).toBe(false)
})

test('a logo chosen during setup is uploaded once the business exists', async ({ openApp }) => {
  const account = await createAccount()
  const app = await openApp(account)
  await app.getByLabel('Business name').fill(`Ada Lane ${randomUUID().slice(0, 6)}`)
  await app.getByRole('button', { name: 'Continue' }).click()
  const fileChooser = app.waitForEvent('filechooser')
  await app.getByRole('button', { name: 'Add a logo' }).click()
  await (await fileChooser).setFiles('apps/mobile/assets/icon.png')
  await app.getByRole('button', { name: 'Change logo' }).waitFor()

  await app.getByRole('button', { name: 'Continue' }).click()
  await app.getByRole('button', { name: 'Skip services and hours' }).click()

  await app.getByRole('button', { name: 'Add a service' }).waitFor()
  await expect
    .poll(async () => (await getBusiness({ client: account.client })).data.logo_url)
    .toContain('/logos/')
})
