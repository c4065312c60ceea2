import { existsSync } from 'node:fs'
import path from 'node:path'

import type { LaunchOptions } from '@playwright/test'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate))
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`)
  }
  return executablePath
}

export function getChromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] }
}
