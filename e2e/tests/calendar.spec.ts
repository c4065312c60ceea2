import { expect, getLocalDate, test } from '../harness'

test('a swipe to the left shows the next date', async ({ artist, openApp }) => {
  const page = await openApp(artist, '/calendar')
  await expect(page.getByTestId('now-line')).toBeVisible()

  await page.mouse.move(320, 500)
  await page.mouse.down()
  await page.mouse.move(80, 500, { steps: 12 })
  await page.mouse.up()

  const dayOfMonth = String(Number(getLocalDate(1).slice(8)))
  const dates = page.getByRole('tablist', { name: 'Dates of the week' })
  await expect(dates.getByRole('tab', { selected: true })).toContainText(dayOfMonth)
})

test('the date picker jumps to another month', async ({ artist, openApp }) => {
  const page = await openApp(artist, '/calendar')

  await page.getByRole('button', { name: /Go to date$/ }).click()
  await page.getByRole('button', { name: 'Next month' }).click()
  await page.getByTestId(/^date-.*-15$/).click()

  const dates = page.getByRole('tablist', { name: 'Dates of the week' })
  await expect(dates.getByRole('tab', { selected: true })).toContainText('15')
})
