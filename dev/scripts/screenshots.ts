// Usage: npm run screenshots -- [feature...] [--only pattern] [--device phone,small,...]
import { parseArgs } from 'node:util'

import { forwardSignals, spawnNode, waitForExit } from './processes'

const { values, positionals: features } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string' }, device: { type: 'string', default: 'phone' } },
})

const playwright = spawnNode('@playwright/test/cli', [
  'test',
  '--config=e2e/screenshots.config.ts',
  ...features.map((feature) => `screenshots/${feature}.ts`),
  ...values.device.split(',').map((device) => `--project=${device === 'all' ? '*' : device}`),
  ...(values.only ? [`--grep=${values.only}`] : []),
])
forwardSignals(playwright)
void waitForExit(playwright).then((exitCode) => process.exit(exitCode))
