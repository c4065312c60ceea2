import { randomUUID } from 'node:crypto'

import { type Page, request, test } from '@playwright/test'

import type { StoredSession } from '@/session/sessionStorage'

import { type Account, createTokens } from './artists'
import { getApiUrl, getPreviewUrl } from './environment'

const BUILD_TIMEOUT_MS = 900_000
const BOOT_TIMEOUT_MS = 120_000

let previewBuild: Promise<void> | undefined

/** Requests the page and its script, which makes the preview server or Metro build them. */
async function requestPreviewBuild(): Promise<void> {
  const context = await request.newContext({ baseURL: getPreviewUrl(), timeout: BUILD_TIMEOUT_MS })
  async function fetchText(url: string): Promise<string> {
    const response = await context.get(url)
    const text = await response.text()
    if (!response.ok()) throw new Error(`The preview failed to build: ${text.slice(0, 2000)}`)
    return text
  }
  const scriptUrl = /<script src="([^"]+)"/.exec(await fetchText('/'))?.[1]
  if (!scriptUrl) throw new Error(`${getPreviewUrl()} has no script: it is not the preview`)
  await fetchText(scriptUrl)
  await context.dispose()
}

/** The time that the build takes does not count towards the test's timeout. */
async function waitForPreview(): Promise<void> {
  const { timeout } = test.info()
  const startTime = Date.now()
  test.setTimeout(timeout + BUILD_TIMEOUT_MS)
  previewBuild ??= requestPreviewBuild()
  await previewBuild
  test.setTimeout(timeout + Date.now() - startTime)
}

/** The localStorage entries of a signed-in device, as the preview's storage adapters name them. */
async function buildSessionEntries(account: Account): Promise<Record<string, string>> {
  const session: StoredSession = {
    account: { id: account.id, email: account.email },
    tokens: await createTokens(account),
  }
  return { 'storage:device-id': randomUUID(), 'secure:session': JSON.stringify(session) }
}

/** Opens the preview at `appPath` on a page that has not loaded it yet, and waits for its first text. */
export async function loadApp(page: Page, account: Account | null, appPath: string): Promise<void> {
  await waitForPreview()
  const storageEntries = account ? await buildSessionEntries(account) : {}
  await page.context().addInitScript(
    ({ apiUrl, previewOrigin, entries }) => {
      if (window.origin !== previewOrigin) return
      Object.assign(window, { BRUSHBOOK_API_URL: apiUrl })
      // Only the first load signs in, so that a reload after a sign-out stays signed out.
      if (localStorage.length === 0) Object.assign(localStorage, entries)
    },
    {
      apiUrl: getApiUrl(),
      previewOrigin: new URL(getPreviewUrl()).origin,
      entries: storageEntries,
    },
  )
  await page.goto(new URL(appPath, getPreviewUrl()).href)
  await page.waitForFunction(() => document.body.innerText.trim(), null, {
    timeout: BOOT_TIMEOUT_MS,
  })
}
