import path from 'node:path'

import type { Locator, Page } from '@playwright/test'

import { ROOT_DIRECTORY } from '../../dev/scripts/processes'

const PORTRAIT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/api/brushbook_dev/demo/portraits')

async function openFileChooser(page: Page, button: Locator) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()])
  return fileChooser
}

/** Presses `button` and answers the preview's camera or library with demo portraits. */
export async function choosePortraits(page: Page, button: Locator, ...names: string[]) {
  const fileChooser = await openFileChooser(page, button)
  await fileChooser.setFiles(names.map((name) => path.join(PORTRAIT_DIRECTORY, `${name}.png`)))
}

/** Presses `button` and answers with a file that is not an image. */
export async function chooseInvalidFile(page: Page, button: Locator) {
  const fileChooser = await openFileChooser(page, button)
  await fileChooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') })
}
