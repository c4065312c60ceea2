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
  type DemoCopy,
  signInDemoArtist,
} from './artists'
import { writeContactSheets } from './contactSheet'
import { type Device, type DeviceName, DEVICES } from './devices'
import { getApiUrl } from './environment'
import { test } from './fixtures'
import { goOffline, isApiRequest, RequestTracker } from './network'
import { expandViewport, scaleText } from './pageLayout'
import { getLocalInstant } from './time'

export type Scenario = {
  /** The file name of the PNG. */
  name: string
  /** A route of the app or, with `surface: 'public'`, a path or URL of the server. */
  path: string | ((artist: Artist) => string | Promise<string>)
  surface?: 'app' | 'public'
  /** `demo` (the default), a `new` empty business, a user with `no-business`, or `signed-out`. */
  account?: 'demo' | 'new' | 'no-business' | 'signed-out'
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

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/screenshots')
const DEFAULT_STATE_PATHS = /^(?!\/(auth\/.*|account|business|health)$)/
const IDLE_DURATION_MS = 600
// Longer than the delay between the retries of a failed query.
const ERROR_IDLE_DURATION_MS = 2000

// Scenarios share one copy of the demo business until one of them writes to it.
let sharedDemoCopy: DemoCopy | undefined

async function getArtist({ account }: Scenario): Promise<Artist> {
  if (account === 'new') return createArtist()
  sharedDemoCopy ??= await createDemoCopy()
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
function getOutputDirectory({ project, titlePath: [fileName = ''] }: TestInfo): string {
  return path.join(OUTPUT_DIRECTORY, project.name, path.parse(fileName).name)
}

function getImagePath(testInfo: TestInfo, scenario: Scenario): string {
  return path.join(getOutputDirectory(testInfo), `${scenario.name}.png`)
}

function getDevice({ project }: TestInfo): Device {
  return DEVICES[project.name as DeviceName]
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
  const device = getDevice(testInfo)
  const imagePath = getImagePath(testInfo, scenario)
  const idleDurationMs = state === 'error' ? ERROR_IDLE_DURATION_MS : IDLE_DURATION_MS
  rmSync(imagePath, { force: true })

  const artist = await getArtist(scenario)
  const tracker = new RequestTracker(page)
  tracker.trackWrites(artist.client)
  await prepare?.(artist)
  if (state === 'loading' || state === 'error') await interceptApi(page, scenario, tracker)
  await openScenario(page, scenario, artist)
  await tracker.waitUntilIdle(idleDurationMs)

  if (state === 'offline') await goOffline(page)
  await steps?.(page, artist)
  if (device.fontScale !== 1) await scaleText(page, device.fontScale)
  if (scenario.fullPage) await expandViewport(page, device.viewport)
  await tracker.waitUntilIdle(steps ? idleDurationMs : IDLE_DURATION_MS)
  await page.screenshot({ path: imagePath, animations: 'disabled' })

  if (tracker.hasWritten && artist.email === sharedDemoCopy?.email) sharedDemoCopy = undefined
}

/** Declares the screenshots of one feature. The name of the calling file names their directory. */
export function defineScenarios(scenarios: Scenario[]): void {
  for (const scenario of scenarios) {
    test(scenario.name, ({ page }, testInfo) => captureScenario(page, scenario, testInfo))
  }

  test.afterAll(async ({ browser }, testInfo) => {
    const imagePaths = scenarios.map((scenario) => getImagePath(testInfo, scenario))
    const pathPrefix = getOutputDirectory(testInfo)
    await writeContactSheets(
      browser,
      getDevice(testInfo),
      imagePaths.filter(existsSync),
      pathPrefix,
    )
  })
}
