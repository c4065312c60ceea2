import { mkdirSync, openSync, readFileSync } from 'node:fs'
import path from 'node:path'

import {
  ROOT_DIRECTORY,
  spawnPython,
  stopProcess,
  waitUntilHealthy,
} from '../../dev/scripts/processes'
import { findFreePort, type LocalServer } from './localServer'

const LOG_PATH = path.join(ROOT_DIRECTORY, 'artifacts/e2e-server.log')

type Options = { previewUrl: string; timeOfDay?: string }

/** Starts the dev server and its worker on a free port and an empty, temporary database. */
export async function startApiServer({ previewUrl, timeOfDay }: Options): Promise<LocalServer> {
  const port = String(await findFreePort())
  const url = `http://127.0.0.1:${port}`
  mkdirSync(path.dirname(LOG_PATH), { recursive: true })
  const logFile = openSync(LOG_PATH, 'w')

  const clockArgs = timeOfDay ? ['--time-of-day', timeOfDay] : []
  const server = spawnPython(['-m', 'brushbook_dev', '--temporary', ...clockArgs], {
    // The server exits when its standard input closes, so it cannot outlive a killed test run.
    stdio: ['pipe', logFile, logFile],
    env: {
      PORT: port,
      PUBLIC_URL: url,
      APP_LINK_URL: `${previewUrl}/`,
      RATELIMIT_ENABLED: 'false',
    },
  })
  if (!(await waitUntilHealthy(server, url))) {
    throw new Error(`The dev server exited during start-up:\n${readFileSync(LOG_PATH, 'utf8')}`)
  }
  return { url, stop: () => stopProcess(server) }
}
