import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

const PYTHON_EXECUTABLE = path.join(ROOT_DIRECTORY, 'apps/api/.venv/bin/python')
const PYTHON_PATH = ['apps/api', 'dev/api']
  .map((directory) => path.join(ROOT_DIRECTORY, directory))
  .join(path.delimiter)
const HEALTH_POLL_INTERVAL_MS = 100

type Options = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> }

/** Starts the server's Python with `brushbook` and `brushbook_dev` importable. */
export function spawnPython(args: string[], options: Options = {}): ChildProcess {
  if (!existsSync(PYTHON_EXECUTABLE)) {
    throw new Error(`${PYTHON_EXECUTABLE} does not exist. Run: poetry -C apps/api install`)
  }
  return spawn(PYTHON_EXECUTABLE, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, PYTHONPATH: PYTHON_PATH, PYTHONUNBUFFERED: '1', ...options.env },
  })
}

/** Starts a Node.js entry point of an installed package, with no shell or npm process between. */
export function spawnNode(moduleName: string, args: string[], options: Options = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve(moduleName), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  })
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null
}

/** Resolves to the exit code, which is 1 for a process that a signal ended. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (isRunning(child)) await once(child, 'exit')
  return child.exitCode ?? 1
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM')
  await waitForExit(child)
}

/** Keeps this process alive on SIGINT, SIGTERM and SIGHUP until `child` has shut down. */
export function forwardSignals(child: ChildProcess): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => child.kill('SIGTERM'))
  }
}

/** Resolves to true once `GET /health` succeeds, or to false if `server` exits first. */
export async function waitUntilHealthy(server: ChildProcess, apiUrl: string): Promise<boolean> {
  while (isRunning(server)) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null)
    if (response?.ok) return true
    await sleep(HEALTH_POLL_INTERVAL_MS)
  }
  return false
}
