import type { Page } from '@playwright/test'

import { getPublicBusiness, listPortfolioItems } from '@/api/generated'

import { type Artist, expect, expectAccessible, test } from '../harness'
import { choosePortraits } from '../harness/portraits'

async function listPublicItems({ client, business }: Artist) {
  return (await getPublicBusiness({ client, path: { slug: business.slug } })).data.portfolio
}

async function listPublicCaptions(artist: Artist) {
  return (await listPublicItems(artist)).map((item) => item.caption)
}

function getVisibilitySwitch(app: Page, caption: string) {
  return app.getByRole('switch', { name: `Show ${caption} on my page` })
}

test('a private item is absent from the public page', async ({ demoArtist, openApp, visitor }) => {
  const app = await openApp(demoArtist, '/portfolio')
  await app.getByRole('button', { name: 'Add to portfolio' }).click()
  await choosePortraits(app, app.getByRole('button', { name: 'Choose from library' }), 'teal')
  await app.getByRole('textbox', { name: 'Caption' }).fill('Secret look')
  await app.getByRole('button', { name: 'Save', exact: true }).click()
  await expect
    .poll(async () => (await listPortfolioItems({ client: demoArtist.client })).data.items[0])
    .toMatchObject({ caption: 'Secret look', photo: { width: 1000 } })

  await visitor.goto(demoArtist.business.page_url)

  await expect(visitor.getByRole('img', { name: 'Classic red' })).toBeVisible()
  expect(await visitor.content()).not.toContain('Secret look')
})

test('making an item private refuses its image URL', async ({ demoArtist, openApp, visitor }) => {
  const item = (await listPublicItems(demoArtist)).find(({ caption }) => caption === 'Classic red')
  const getStatus = async () => (await visitor.request.get(String(item?.image.url))).status()
  expect(await getStatus()).toBe(200)
  const app = await openApp(demoArtist, '/portfolio')

  await getVisibilitySwitch(app, 'Classic red').click()

  await expect.poll(getStatus).toBe(404)
})

test('publishing a client’s photo asks for consent', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/portfolio')

  await getVisibilitySwitch(app, 'Copper glow').click()
  await expect(app.getByText('Did Noor Haddad agree?')).toBeVisible()
  await app.getByRole('button', { name: 'I have their consent' }).click()

  await expect.poll(() => listPublicCaptions(demoArtist)).toContain('Copper glow')
})

test('withdrawing consent on the profile unpublishes', async ({ demoArtist, openApp }) => {
  const clientId = demoArtist.getDemoId('clients', 'Dana Reyes')
  const app = await openApp(demoArtist, `/clients/${clientId}?tab=photos`)

  await app.getByRole('button', { name: /Portfolio consent/ }).click()
  await app.getByRole('button', { name: /Withdraw consent/ }).click()

  await expect.poll(() => listPublicCaptions(demoArtist)).not.toContain('Soft bronze bridal')
})

test('check-out offers the pair for the portfolio', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, `/bookings/${demoArtist.getDemoId('bookings', 'wedding')}`)
  await choosePortraits(app, app.getByRole('button', { name: 'Check in' }), 'bridal-before')
  await app.getByRole('button', { name: 'Done' }).click()
  await choosePortraits(app, app.getByRole('button', { name: 'Check out' }), 'bridal-after')

  await app.getByRole('button', { name: 'Add the pair to my portfolio' }).click()
  await app.getByRole('textbox', { name: 'Caption' }).fill('Wedding morning')
  await app.getByRole('switch', { name: 'Show on my booking page' }).click()
  await app.getByRole('button', { name: 'Save and publish' }).click()

  await expect
    .poll(async () => (await listPublicItems(demoArtist))[0])
    .toMatchObject({ caption: 'Wedding morning', kind: 'before_after' })
})

test('dragging reorders the public portfolio', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/portfolio/reorder')

  await app.getByRole('button', { name: 'Reorder Classic red' }).hover()
  await app.mouse.down()
  await app.mouse.move(44, 60, { steps: 20 })
  await app.mouse.up()
  await app.getByRole('button', { name: 'Save order' }).click()

  await expect.poll(async () => (await listPublicCaptions(demoArtist))[0]).toBe('Classic red')
})

test('the app’s slider follows a drag', async ({ demoArtist, openApp }) => {
  const app = await openApp(demoArtist, '/portfolio')
  await app.getByRole('button', { name: 'Soft bronze bridal' }).click()
  const slider = app.getByRole('slider')

  await slider.hover()
  await app.mouse.down()
  await app.mouse.move(0, 400, { steps: 10 })
  await app.mouse.up()

  await expect(slider).toHaveAttribute('aria-valuenow', '0')
})

test('the gallery works without JavaScript', async ({ demoArtist, openBrowser }) => {
  const visitor = await openBrowser({ javaScriptEnabled: false })
  await visitor.goto(demoArtist.business.page_url)

  await visitor.getByRole('link', { name: 'See all work' }).click()
  await visitor.getByRole('link', { name: 'Bridal', exact: true }).click()
  await expect(visitor.getByRole('listitem')).toHaveCount(2)
  await visitor.getByRole('link', { name: 'Soft bronze bridal' }).click()

  await expect(visitor.getByRole('img', { name: 'Before' })).toBeVisible()
  await expect(visitor.getByRole('img', { name: 'After' })).toBeVisible()
})

test('the lightbox slider moves the divider', async ({ demoArtist, visitor }) => {
  await visitor.goto(demoArtist.business.page_url)
  await visitor.getByRole('link', { name: 'Soft bronze bridal' }).click()

  await visitor.getByRole('slider').press('Home')

  await expect(visitor.locator('[data-label=After]')).toHaveCSS('clip-path', / 0%\)$/)
})

test('the gallery pages have no accessibility violation', async ({ demoArtist, visitor }) => {
  await visitor.goto(`${demoArtist.business.page_url}/portfolio`)
  await expectAccessible(visitor)

  await visitor.getByRole('link', { name: 'Soft bronze bridal' }).click()
  await visitor.getByRole('slider').waitFor()
  await expectAccessible(visitor)
})
