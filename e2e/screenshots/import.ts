import type { Page } from '@playwright/test'

import { defineScenarios } from '../harness'

const PATH = '/clients/import'
const CLIENTS_CSV = `First name,Last name,E-mail,Mobile,Allergies,Loyalty tier
Dana,Reyes,dana.reyes@example.com,518 555 0142,,Gold
Zoë,Müller,zoe@example.com,+44 7700 900123,Nickel,
Tess,Moreau,tess at example,845 555 0102,,
,,lost@example.com,,,
Priya,Nair,priya@example.com,845 555 0103,,Silver`

async function chooseFile(page: Page, content: string) {
  const chooserPromise = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose a file' }).click()
  const file = { name: 'salon-clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }
  await (await chooserPromise).setFiles(file)
}

async function importClients(page: Page) {
  await chooseFile(page, CLIENTS_CSV)
  await page.getByRole('button', { name: /^Import \d/ }).click()
  await page.getByText(/added$/).waitFor()
}

const guestNames = Array.from({ length: 40 }, (_, index) => `Guest ${index + 1}`)

defineScenarios([
  { name: 'choose', path: PATH },
  { name: 'choose-offline', path: PATH, state: 'offline' },
  { name: 'unreadable', path: PATH, steps: (page) => chooseFile(page, '\0\0') },
  { name: 'preview', path: PATH, steps: (page) => chooseFile(page, CLIENTS_CSV), fullPage: true },
  {
    name: 'preview-over-limit',
    path: PATH,
    account: 'new',
    steps: (page) => chooseFile(page, ['Name', ...guestNames].join('\n')),
  },
  { name: 'result', path: PATH, steps: importClients },
])
