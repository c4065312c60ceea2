import { expect, type Page, type Request } from '@playwright/test'

import type { Client } from '@/api/generated/client'

import { getApiUrl } from './environment'

export async function goOffline(page: Page): Promise<void> {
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

  constructor(page: Page) {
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

  /** Resolves once no request has been pending for `idleDurationMs`. */
  async waitUntilIdle(idleDurationMs: number): Promise<void> {
    this.lastActivityTime = Date.now()
    await expect
      .poll(
        () => ({
          pendingUrls: [...this.pendingRequests].map((request) => request.url()),
          isIdle: Date.now() - this.lastActivityTime >= idleDurationMs,
        }),
        { intervals: [100] },
      )
      .toEqual({ pendingUrls: [], isIdle: true })
  }
}
