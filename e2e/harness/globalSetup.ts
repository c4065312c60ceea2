import type { FullConfig } from '@playwright/test'

import { startApiServer } from './apiServer'
import { startPreviewServer } from './previewServer'

export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const { serverTimeOfDay } = config.metadata as { serverTimeOfDay?: string }
  const preview = await startPreviewServer()
  const previewUrl = process.env.PREVIEW_URL ?? preview.url
  const api = await startApiServer({ previewUrl, timeOfDay: serverTimeOfDay })
  process.env.E2E_API_URL = api.url
  process.env.E2E_PREVIEW_URL = previewUrl

  return async () => {
    await Promise.all([api.stop(), preview.stop()])
  }
}
