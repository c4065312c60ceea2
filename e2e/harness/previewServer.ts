import { once } from 'node:events'
import { createReadStream, statSync } from 'node:fs'
import { createServer, type ServerResponse } from 'node:http'
import path from 'node:path'

import { listenOnFreePort, type LocalServer } from './localServer'
import { EXPORT_DIRECTORY, exportPreview } from './previewExport'

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
}

/** Sends the exported file at `requestUrl`, or index.html for a route of the app. */
function sendFile(requestUrl: string, response: ServerResponse): void {
  const { pathname } = new URL(requestUrl, 'http://127.0.0.1')
  const requestedPath = path.join(EXPORT_DIRECTORY, path.normalize(decodeURIComponent(pathname)))
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile()
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html')
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    'Cache-Control': 'max-age=3600',
  })
  createReadStream(filePath).pipe(response)
}

/** Serves the preview. The first request exports it, so a run without app screens never does. */
export async function startPreviewServer(): Promise<LocalServer> {
  let exportPromise: Promise<void> | undefined
  const server = createServer((request, response) => {
    exportPromise ??= exportPreview()
    exportPromise
      .then(() => {
        sendFile(request.url ?? '/', response)
      })
      .catch((error: unknown) => response.writeHead(500).end(String(error)))
  })
  const port = await listenOnFreePort(server)

  return {
    url: `http://127.0.0.1:${String(port)}`,
    stop: async () => {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
