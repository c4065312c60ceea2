// Runs axe on every page that the server renders. A test visits many pages, to share one demo copy.
import type { Page } from '@playwright/test'

import { updateBusiness } from '@/api/generated'

import { createEmail, expect, expectAccessible, test } from '../harness'
import {
  getDocumentUrl,
  getManageUrl,
  getPaperworkUrl,
  getPartyUrl,
  getSentDocumentUrl,
  getTimelineUrl,
} from '../harness/publicPages'

const BRAND_COLORS = { 'very light': '#FFFBE6', 'very dark': '#0A0A0A' }

/** The heading proves that axe checks the intended page, and not an error page. */
async function checkPage(page: Page, heading: string | RegExp) {
  await test.step(`axe: ${heading}`, async () => {
    await expect(page.getByRole('heading', { name: heading, level: 1 })).toBeVisible()
    await page.waitForLoadState()
    await expectAccessible(page)
  })
}

async function checkUrl(page: Page, url: string, heading: string | RegExp) {
  await page.goto(url)
  await checkPage(page, heading)
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click()
}

function followLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name }).click()
}

for (const [colorName, brand_color] of Object.entries(BRAND_COLORS)) {
  test.describe(`with a ${colorName} brand colour`, () => {
    test.beforeEach(async ({ demoArtist }) => {
      await updateBusiness({ client: demoArtist.client, body: { brand_color } })
    })

    test('the pages of a visitor who books are accessible', async ({ demoArtist, visitor }) => {
      const { name, page_url } = demoArtist.business
      await checkUrl(visitor, `${page_url}/ask`, 'Ask about a date')
      await checkUrl(visitor, `${page_url}/ask/sent`, 'Inquiry sent')
      await checkUrl(visitor, `${page_url}/portfolio`, 'Portfolio')
      await followLink(visitor, 'Soft bronze bridal')
      await checkPage(visitor, 'Soft bronze bridal')

      await visitor.goto(page_url)
      await visitor.getByRole('checkbox', { name: /^Bridal makeup/ }).check()
      await checkPage(visitor, name)
      await pressButton(visitor, 'Choose a time')
      await visitor.getByRole('radio', { name: /^Columbia County/ }).check()
      await checkPage(visitor, 'Where would you like it?')
      await pressButton(visitor, 'See times')
      await pressButton(visitor, 'Next month')
      await visitor.getByRole('radio').last().check()
      await checkPage(visitor, 'Choose a time')
      await pressButton(visitor, 'Continue')

      await visitor.getByLabel('Full name').fill('Noor Haddad')
      await visitor.getByLabel('Email').fill('noor@example')
      await visitor.getByLabel('Address').fill('48 Alder Row, Hudson')
      await visitor.getByLabel('accept the policies').check()
      await pressButton(visitor, 'Continue to payment')
      await expect(visitor.getByLabel('Email')).toHaveAttribute('aria-invalid')
      await checkPage(visitor, 'Your details')
      await visitor.getByLabel('Email').fill(createEmail())
      await pressButton(visitor, 'Continue to payment')

      await visitor.getByText('Fake Stripe').waitFor()
      await followLink(visitor, 'Back')
      await checkPage(visitor, 'Pay to finish booking')
      await followLink(visitor, /^Pay/)
      await visitor.getByRole('radio', { name: 'Other amount' }).check()
      await checkPage(visitor, 'Pay by card')
      await pressButton(visitor, 'Continue to payment')
      await pressButton(visitor, 'Pay')
      await checkPage(visitor, 'You’re booked')

      await followLink(visitor, 'View your booking')
      await visitor.getByText('Policies you accepted').click()
      await checkPage(visitor, 'You’re booked')
      const manageUrl = visitor.url()
      await checkUrl(visitor, `${manageUrl}/move`, 'Choose a new time')
      await checkUrl(visitor, `${manageUrl}/cancel`, 'Cancel this booking?')
      await pressButton(visitor, 'Cancel booking')
      await checkPage(visitor, 'Booking cancelled')
    })

    test('the pages that the artist sends are accessible', async ({ demoArtist, visitor }) => {
      await checkUrl(visitor, await getManageUrl(demoArtist, 'request'), 'Request sent')
      await checkUrl(visitor, await getDocumentUrl(demoArtist, 'editorial'), /^Invoice/)
      await visitor.goto(await getDocumentUrl(demoArtist, 'open-quote'))
      await visitor.getByText('Decline this quote').click()
      await checkPage(visitor, /^Quote/)
      await checkUrl(visitor, await getSentDocumentUrl(demoArtist, 'signed'), /agreement/)
      await checkUrl(visitor, await getSentDocumentUrl(demoArtist, 'reviewed'), 'Thank you')
      await checkUrl(visitor, await getTimelineUrl(demoArtist, 'wedding'), /Dana/)
      const partyUrl = await getPartyUrl(demoArtist, 'wedding')
      await checkUrl(visitor, partyUrl, 'A little about you')
      await checkUrl(visitor, `${partyUrl}/sent`, 'Thank you')

      await checkUrl(visitor, await getPaperworkUrl(demoArtist, 'quote-request'), 'Your quote')
      await pressButton(visitor, 'Accept quote')
      await visitor.getByLabel('Type your full name').fill('Odile Marsh')
      await visitor.getByLabel('I have read').check()
      await checkPage(visitor, /agreement/)
      await pressButton(visitor, 'Sign agreement')
      await visitor.getByLabel('Any allergies').fill('None')
      await checkPage(visitor, 'New client form')
      await pressButton(visitor, 'Send answers')
      await checkPage(visitor, 'Your deposit')
      await followLink(visitor, /^Pay/)
      await pressButton(visitor, 'Continue to payment')
      await pressButton(visitor, 'Pay')
      await followLink(visitor, /^View your/)
      await checkPage(visitor, 'You’re all set')
    })
  })
}

test('the pages without a brand are accessible', async ({ artist, visitor }) => {
  await checkUrl(visitor, '/unknown', 'We can’t find that page')
  await checkUrl(visitor, '/manage/revoked', 'This link is no longer active')
  await checkUrl(visitor, '/open/verify?code=sample', 'Continue in the app')
  await checkUrl(visitor, '/open/card-payments?expired', 'That Stripe link has expired')
  await checkUrl(visitor, '/delete-account/done', 'Your account was deleted')
  await checkUrl(visitor, '/delete-account', 'Delete your account')
  await visitor.getByLabel('Email').fill(artist.email)
  await visitor.getByLabel('Password').fill(artist.password)
  await pressButton(visitor, 'Continue')
  await checkPage(visitor, 'Delete everything?')
})
