// Starts the dev server with its worker, then Expo. When either exits, the other is stopped.
import path from 'node:path'

import {
  forwardSignals,
  ROOT_DIRECTORY,
  spawnNode,
  spawnPython,
  stopProcess,
  waitForExit,
  waitUntilHealthy,
} from './processes'

const API_PORT = process.env.PORT ?? '5050'
// The default APP_LINK_URL of the dev server names this port.
const EXPO_PORT = '8081'

async function runDevEnvironment(): Promise<number> {
  const server = spawnPython(
    ['-m', 'brushbook_dev', '--lan', '--reload', ...process.argv.slice(2)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  )
  forwardSignals(server)
  if (!(await waitUntilHealthy(server, `http://127.0.0.1:${API_PORT}`))) return waitForExit(server)

  // Expo inherits the terminal, which it needs for its QR code and key commands.
  const expo = spawnNode('expo/bin/cli', ['start', '--port', EXPO_PORT], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
    env: { EXPO_PUBLIC_API_PORT: API_PORT },
  })
  const exitCode = await Promise.race([waitForExit(server), waitForExit(expo)])
  await Promise.all([stopProcess(server), stopProcess(expo)])
  return exitCode
}

void runDevEnvironment().then((exitCode) => process.exit(exitCode))
