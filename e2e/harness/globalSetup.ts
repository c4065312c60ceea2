import type { FullConfig } from '@playwright/test'

import { startApiServer } from './apiServer'
import { startPreviewServer } from './previewServer'

export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const { serverTimeOfDay } = config.metadata as { serverTimeOfDay?: string }
  const preview = await startPreviewServer(process.env.PREVIEW_URL)
  const api = await startApiServer({ previewUrl: preview.url, timeOfDay: serverTimeOfDay })
  process.env.E2E_API_URL = api.url
  process.env.E2E_PREVIEW_URL = preview.url

  return async () => {
    await Promise.all([api.stop(), preview.stop()])
  }
}
