import { expect, type Page, type Request } from '@playwright/test'

import type { Client } from '@/api/generated/client'

import { getApiUrl } from './environment'

const IDLE_TIMEOUT_MS = 90_000

export async function goOffline(page: Page): Promise<void> {
  // A phone has the app's fonts in its bundle; a browser fetches each on its first use.
  await page.evaluate(() => Promise.allSettled([...document.fonts].map((font) => font.load())))
  await page.context().setOffline(true)
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false)
}

export function isApiRequest(request: Request): boolean {
  return request.url().startsWith(`${getApiUrl()}/`)
}

/** Records the requests of a page, to wait until they end and to tell whether any wrote data. */
export class RequestTracker {
  hasWritten = false
  private readonly pendingRequests = new Set<Request>()
  private lastActivityTime = Date.now()
  private lastElementCount = 0

  constructor(private readonly page: Page) {
    page.on('request', (request) => {
      this.pendingRequests.add(request)
      this.lastActivityTime = Date.now()
      if (isApiRequest(request) && request.method() !== 'GET') this.hasWritten = true
    })
    page.on('requestfinished', (request) => {
      this.markEnded(request)
    })
    page.on('requestfailed', (request) => {
      this.markEnded(request)
    })
  }

  /** Counts the writes of an API client as those of the page. */
  trackWrites(client: Client): void {
    client.instance.interceptors.request.use((config) => {
      if (config.method !== 'get') this.hasWritten = true
      return config
    })
  }

  markEnded(request: Request): void {
    this.pendingRequests.delete(request)
    this.lastActivityTime = Date.now()
  }

  /** Resolves once no request has been pending and no element has been added for `idleDurationMs`. */
  async waitUntilIdle(idleDurationMs: number): Promise<void> {
    this.lastActivityTime = Date.now()
    await expect
      .poll(() => this.getActivity(idleDurationMs), { intervals: [150], timeout: IDLE_TIMEOUT_MS })
      .toEqual({ pendingUrls: [], isIdle: true })
  }

  private async getActivity(idleDurationMs: number) {
    // Time that the page spends rendering, and so cannot answer, does not count as idle.
    const pollTime = Date.now()
    // The evaluation fails during a navigation; NaN differs from every count.
    const elementCount = await this.page
      .evaluate(() => document.querySelectorAll('*').length)
      .catch(() => NaN)
    if (elementCount !== this.lastElementCount) this.lastActivityTime = Date.now()
    this.lastElementCount = elementCount
    return {
      pendingUrls: [...this.pendingRequests].map((request) => request.url()),
      isIdle: pollTime - this.lastActivityTime >= idleDurationMs,
    }
  }
}
