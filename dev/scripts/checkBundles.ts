// Exports the production app for iOS and Android, and checks each bundle's sources and size.
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY, spawnNode, waitForExit } from './processes'

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile')
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist')
const PLATFORMS = ['ios', 'android'] as const
const MAX_BUNDLE_BYTES = 7_000_000
// Source maps name files by their path from the repository root.
const ENTRY_SOURCE = '/apps/mobile/index.ts'
const FORBIDDEN_SOURCE = /^\/(dev|e2e|apps\/mobile\/test)\/|\/node_modules\/react-native-web\//
// The Hermes compiler has no build for Linux on Arm, so the JavaScript is measured there.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

type Platform = (typeof PLATFORMS)[number]
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> }

function readExportedJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'))
}

function listBundleErrors(platform: Platform): string[] {
  const { bundle } = (readExportedJson('metadata.json') as ExportMetadata).fileMetadata[platform]
  const { sources } = readExportedJson(`${bundle}.map`) as { sources: string[] }
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle))
  console.log(`${bundle}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`)

  const errors = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `${bundle} contains ${source}`)
  if (!sources.includes(ENTRY_SOURCE)) errors.push(`${bundle}.map does not list ${ENTRY_SOURCE}`)
  if (size >= MAX_BUNDLE_BYTES)
    errors.push(`${bundle} has ${size} bytes, limit ${MAX_BUNDLE_BYTES}`)
  return errors
}

async function checkBundles(): Promise<number> {
  const args = ['export', '--source-maps', ...PLATFORMS.map((platform) => `--platform=${platform}`)]
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode')
  const exitCode = await waitForExit(spawnNode('expo/bin/cli', args, { cwd: PROJECT_DIRECTORY }))
  if (exitCode !== 0) return exitCode

  const errors = PLATFORMS.flatMap(listBundleErrors)
  for (const error of errors) console.error(error)
  return errors.length > 0 ? 1 : 0
}

void checkBundles().then((exitCode) => process.exit(exitCode))
