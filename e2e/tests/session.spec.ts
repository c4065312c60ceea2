import { expect, expectAccessible, goOffline, goOnline, test } from '../harness'

test('a stored session opens the app without a sign-in', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/sync')

  await expect(app.getByText('Everything is saved')).toBeVisible()
})

test('the offline banner follows the connection', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/sync')
  await expect(app.getByText('Everything is saved')).toBeVisible()

  await goOffline(app)
  await expect(app.getByText('Your edits are kept on this phone')).toBeVisible()

  await goOnline(app)
  await expect(app.getByText('Your edits are kept on this phone')).toBeHidden()
})

test('the sync screen has no accessibility violation', async ({ artist, openApp }) => {
  const app = await openApp(artist, '/sync')
  await expect(app.getByText('Everything is saved')).toBeVisible()

  await expectAccessible(app)
})
