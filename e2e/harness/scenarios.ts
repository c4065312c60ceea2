import { existsSync, rmSync } from 'node:fs'
import path from 'node:path'

import type { Page, TestInfo } from '@playwright/test'

import { ROOT_DIRECTORY } from '../../dev/scripts/processes'
import { loadApp } from './app'
import {
  type Account,
  type Artist,
  createAccount,
  createArtist,
  createDemoCopy,
  createLargeAccount,
  createLongNameDemoCopy,
  type DemoCopy,
  signInDemoArtist,
} from './artists'
import { writeContactSheets } from './contactSheet'
import { type DeviceName, DEVICES, listSelectedDeviceNames } from './devices'
import { getApiUrl } from './environment'
import { test } from './fixtures'
import { goOffline, isApiRequest, RequestTracker } from './network'
import { expandViewport, resizeViewport, scaleText } from './pageLayout'
import { getLocalInstant } from './time'

export type Scenario = {
  /** The file name of the PNG. */
  name: string
  /** A route of the app or, with `surface: 'public'`, a path or URL of the server. */
  path: string | ((artist: Artist) => string | Promise<string>)
  surface?: 'app' | 'public'
  /** `demo` (the default), a `new` or `large` business, a user with `no-business`, or `signed-out`. */
  account?: 'demo' | 'new' | 'large' | 'no-business' | 'signed-out'
  /** Creates data through `artist.client` before the page opens. */
  prepare?: (artist: Artist) => Promise<unknown>
  /** Runs after the page has loaded. */
  steps?: (page: Page, artist: Artist) => Promise<unknown>
  /** `loading` holds API requests, `error` answers them with 500, `offline` disconnects after loading. */
  state?: 'loading' | 'error' | 'offline'
  /** The API paths that `loading` and `error` affect. The default is all but those of start-up. */
  statePaths?: RegExp
  /** The browser's time of day (HH:MM). The default is the server's, which starts at 07:38. */
  timeOfDay?: string
  /** Captures the whole scrollable content instead of one viewport. */
  fullPage?: boolean
}

const HAS_LONG_NAMES = process.env.SCREENSHOT_LONG_NAMES === 'true'
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/screenshots')
const DEFAULT_STATE_PATHS = /^(?!\/(auth\/.*|account|business|health)$)/
const IDLE_DURATION_MS = 600
// Longer than the delay between the retries of a failed query.
const ERROR_IDLE_DURATION_MS = 2000
const LAYOUT_IDLE_DURATION_MS = 300

// Scenarios share one copy of the demo business until one of them writes to it.
let sharedDemoCopy: DemoCopy | undefined
let sharedLargeAccount: DemoCopy | undefined

async function getArtist({ account }: Scenario): Promise<Artist> {
  if (account === 'new') return createArtist()
  if (account === 'large') {
    sharedLargeAccount ??= await createLargeAccount()
    return signInDemoArtist(sharedLargeAccount)
  }
  sharedDemoCopy ??= await (HAS_LONG_NAMES ? createLongNameDemoCopy() : createDemoCopy())
  return signInDemoArtist(sharedDemoCopy)
}

async function fetchServerTime(): Promise<Date> {
  const response = await fetch(`${getApiUrl()}/health`)
  return new Date(String(response.headers.get('Date')))
}

async function getSignedInAccount(scenario: Scenario, artist: Artist): Promise<Account | null> {
  if (scenario.account === 'signed-out') return null
  return scenario.account === 'no-business' ? createAccount() : artist
}

/** `<device>/<feature>`. The first title is the scenario file; `testInfo.file` is this module. */
function getOutputDirectory(
  { titlePath: [fileName = ''] }: TestInfo,
  deviceName: DeviceName,
): string {
  const variantName = HAS_LONG_NAMES ? `${deviceName}-long-names` : deviceName
  return path.join(OUTPUT_DIRECTORY, variantName, path.parse(fileName).name)
}

function getImagePath(testInfo: TestInfo, deviceName: DeviceName, scenario: Scenario): string {
  return path.join(getOutputDirectory(testInfo, deviceName), `${scenario.name}.png`)
}

async function interceptApi(page: Page, scenario: Scenario, tracker: RequestTracker) {
  const statePaths = scenario.statePaths ?? DEFAULT_STATE_PATHS
  await page.route(
    (url) => statePaths.test(url.pathname),
    async (route, request) => {
      if (!isApiRequest(request)) return route.continue()
      if (scenario.state === 'loading') {
        tracker.markEnded(request)
        return
      }
      await route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'internal_server_error', message: 'Internal Server Error', details: {} },
      })
    },
  )
}

async function openScenario(page: Page, scenario: Scenario, artist: Artist) {
  const target = typeof scenario.path === 'string' ? scenario.path : await scenario.path(artist)
  const { timeOfDay } = scenario
  await page.clock.setSystemTime(
    timeOfDay ? getLocalInstant(0, timeOfDay) : await fetchServerTime(),
  )
  if (scenario.surface === 'public') {
    await page.goto(new URL(target, getApiUrl()).href)
    return
  }
  await loadApp(page, await getSignedInAccount(scenario, artist), target)
}

async function captureScenario(page: Page, scenario: Scenario, testInfo: TestInfo) {
  const { state, prepare, steps } = scenario
  const deviceNames = listSelectedDeviceNames()
  const idleDurationMs = state === 'error' ? ERROR_IDLE_DURATION_MS : IDLE_DURATION_MS
  for (const deviceName of deviceNames) {
    rmSync(getImagePath(testInfo, deviceName, scenario), { force: true })
  }

  const artist = await getArtist(scenario)
  const tracker = new RequestTracker(page)
  tracker.trackWrites(artist.client)
  await prepare?.(artist)
  if (state === 'loading' || state === 'error') await interceptApi(page, scenario, tracker)
  await openScenario(page, scenario, artist)
  await tracker.waitUntilIdle(idleDurationMs)

  if (state === 'offline') await goOffline(page)
  await steps?.(page, artist)
  if (steps) await tracker.waitUntilIdle(idleDurationMs)

  // Resizing the page for each device is several times faster than loading it again.
  for (const deviceName of deviceNames) {
    const { viewport, fontScale } = DEVICES[deviceName]
    await resizeViewport(page, viewport)
    await tracker.waitUntilIdle(LAYOUT_IDLE_DURATION_MS)
    // After the resize has rendered, because a render replaces the scaled styles.
    if (fontScale !== 1) {
      await scaleText(page, fontScale)
      await tracker.waitUntilIdle(LAYOUT_IDLE_DURATION_MS)
    }
    if (scenario.fullPage) {
      await expandViewport(page, viewport)
      await tracker.waitUntilIdle(IDLE_DURATION_MS)
    }
    await page.screenshot({
      path: getImagePath(testInfo, deviceName, scenario),
      animations: 'disabled',
    })
  }

  if (tracker.hasWritten && artist.email === sharedDemoCopy?.email) sharedDemoCopy = undefined
}

/** Declares the screenshots of one feature. The name of the calling file names their directory. */
export function defineScenarios(scenarios: Scenario[]): void {
  for (const scenario of scenarios) {
    test(scenario.name, ({ page }, testInfo) => captureScenario(page, scenario, testInfo))
  }

  test.afterAll(async ({ browser }, testInfo) => {
    for (const deviceName of listSelectedDeviceNames()) {
      const imagePaths = scenarios.map((scenario) => getImagePath(testInfo, deviceName, scenario))
      const pathPrefix = getOutputDirectory(testInfo, deviceName)
      await writeContactSheets(
        browser,
        DEVICES[deviceName],
        imagePaths.filter(existsSync),
        pathPrefix,
      )
    }
  })
}
