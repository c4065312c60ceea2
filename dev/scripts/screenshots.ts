// Usage: npm run screenshots -- [feature...] [--only pattern] [--device phone,small,...] [--long-names]
import { parseArgs } from 'node:util'

import { forwardSignals, spawnNode, waitForExit } from './processes'

const { values, positionals: features } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string' },
    device: { type: 'string', default: 'phone' },
    'long-names': { type: 'boolean', default: false },
  },
})

const playwright = spawnNode(
  '@playwright/test/cli',
  [
    'test',
    '--config=e2e/screenshots.config.ts',
    ...features.map((feature) => `screenshots/${feature}.ts`),
    ...(values.only ? [`--grep=${values.only}`] : []),
  ],
  {
    env: { SCREENSHOT_DEVICES: values.device, SCREENSHOT_LONG_NAMES: String(values['long-names']) },
  },
)
forwardSignals(playwright)
void waitForExit(playwright).then((exitCode) => process.exit(exitCode))
