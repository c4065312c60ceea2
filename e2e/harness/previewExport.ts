import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { text } from 'node:stream/consumers'

import { ROOT_DIRECTORY, spawnNode, waitForExit } from '../../dev/scripts/processes'

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview')
export const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist')

const SOURCE_HASH_PATH = path.join(EXPORT_DIRECTORY, 'source.sha256')
const SOURCE_PATHSPECS = [
  'apps/mobile',
  'dev/mobile',
  'dev/preview',
  'package-lock.json',
  ':!apps/mobile/test',
  ':!*.test.*',
]

function calculateSourceHash(): string {
  const gitArgs = ['ls-files', '-z', '--cached', '--others', '--exclude-standard']
  const fileNames = execFileSync('git', [...gitArgs, '--', ...SOURCE_PATHSPECS], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  })
  const hash = createHash('sha256')
  for (const fileName of fileNames.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, fileName)
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath))
  }
  return hash.digest('hex')
}

/** Exports the preview to EXPORT_DIRECTORY, unless the export there has the same sources. */
export async function exportPreview(): Promise<void> {
  const sourceHash = calculateSourceHash()
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return

  console.log('Exporting the preview')
  const expo = spawnNode(
    'expo/bin/cli',
    ['export', '--platform', 'web', '--no-minify', '--max-workers', '1'],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'pipe'], env: { EXPO_OFFLINE: '1' } },
  )
  const errorOutput = expo.stderr ? await text(expo.stderr) : ''
  if ((await waitForExit(expo)) !== 0) throw new Error(`expo export failed:\n${errorOutput}`)
  writeFileSync(SOURCE_HASH_PATH, sourceHash)
}
