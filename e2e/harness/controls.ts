import type { Locator, Page } from '@playwright/test'

/** The last match, which is that of the topmost screen or sheet. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last()
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click()
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(page, name)
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text)
}

/** Taps `date` (YYYY-MM-DD) in a month grid that shows its month or the one before. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const cell = page.getByTestId(`date-${date}`)
  if ((await cell.count()) === 0) await pressButton(page, 'Next month')
  await cell.click()
}
