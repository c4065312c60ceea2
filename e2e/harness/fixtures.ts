/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import { test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test'

import { loadApp } from './app'
import { type Account, type Artist, createArtist, createDemoArtist } from './artists'
import { getApiUrl } from './environment'

type Fixtures = {
  /** A verified artist with an empty business. */
  artist: Artist
  /** A private copy of the demo business. */
  demoArtist: Artist
  /** Opens the app on a new device, signed in to `account` or, with null, signed out. */
  openApp: (account: Account | null, appPath?: string) => Promise<Page>
  /** A client's browser, with no session. Relative URLs resolve to the server. */
  visitor: Page
  /** Opens another client's browser, for example with `{ javaScriptEnabled: false }`. */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  baseURL: async ({}, provide) => {
    await provide(getApiUrl())
  },

  artist: async ({}, provide) => {
    await provide(await createArtist())
  },

  demoArtist: async ({}, provide) => {
    await provide(await createDemoArtist())
  },

  openBrowser: async ({ browser }, provide) => {
    const pages: Page[] = []
    await provide(async (options) => {
      const context = await browser.newContext(options)
      const page = await context.newPage()
      pages.push(page)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
  },

  openApp: async ({ openBrowser }, provide) => {
    await provide(async (account, appPath = '/') => {
      const page = await openBrowser()
      await loadApp(page, account, appPath)
      return page
    })
  },

  visitor: async ({ openBrowser }, provide) => {
    await provide(await openBrowser())
  },
})
