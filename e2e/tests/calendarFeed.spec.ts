import { expect, test } from '../harness'

test('the address made in the app serves the bookings until it is turned off', async ({
  demoArtist,
  openApp,
  visitor,
}) => {
  const app = await openApp(demoArtist, '/calendar-feed')

  await app.getByRole('button', { name: 'Create my address' }).click()
  const url = await app.getByText(/\/feeds\//).innerText()
  expect(await (await visitor.request.get(url)).text()).toContain('SUMMARY:Travel to Dana Reyes')

  await app.getByRole('button', { name: 'Turn off the feed' }).click()
  await app.getByRole('button', { name: 'Turn off', exact: true }).click()
  await expect(app.getByRole('button', { name: 'Create my address' })).toBeVisible()
  expect((await visitor.request.get(url)).status()).toBe(404)
})
