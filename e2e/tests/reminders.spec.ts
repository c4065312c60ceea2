import { getReminderSettings } from '@/api/generated'

import { expect, goOffline, goOnline, test } from '../harness'

test('a reminder that is turned off offline is saved on reconnecting', async ({
  artist,
  openApp,
}) => {
  const app = await openApp(artist, '/reminders')
  const overdueRow = app.getByRole('button', { name: /Overdue invoice/ })
  await expect(overdueRow).toBeVisible()
  await goOffline(app)

  await overdueRow.click()
  await app.getByRole('switch', { name: 'Send this email' }).click()
  await goOnline(app)

  await expect
    .poll(async () => (await getReminderSettings({ client: artist.client })).data.overdue_enabled)
    .toBe(false)
})
