import { getBusiness } from '@/api/generated'

import { expect, test, type Artist } from '../harness'
import { buyInStore } from '../harness/store'

async function getPlanName({ client }: Artist) {
  return (await getBusiness({ client })).data.plan
}

test('subscribing makes the business Pro on the server', async ({ artist, openApp }) => {
  const page = await openApp(artist, '/plan')

  await page.getByRole('button', { name: /^Subscribe/ }).click()

  await expect(page.getByText('Welcome to Pro')).toBeVisible()
  expect(await getPlanName(artist)).toBe('pro')
})

test('a purchase that completed while the app was closed is redeemed at start-up', async ({
  artist,
  openApp,
}) => {
  await buyInStore(artist)

  await openApp(artist, '/')

  await expect.poll(() => getPlanName(artist)).toBe('pro')
})
