import { once } from 'node:events'
import { readFileSync, statSync } from 'node:fs'
import { createServer } from 'node:http'
import path from 'node:path'

import axios from 'axios'

import { listenOnFreePort, type LocalServer } from './localServer'
import { EXPORT_DIRECTORY, exportPreview } from './previewExport'

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
}

type Resource = { status: number; contentType: string; body: Buffer }

let exportPromise: Promise<void> | undefined

/** The first call exports the preview, so a run that opens no app screen never does. */
async function readExportedFile(requestUrl: string): Promise<Resource> {
  exportPromise ??= exportPreview()
  await exportPromise
  const { pathname } = new URL(requestUrl, 'http://127.0.0.1')
  const requestedPath = path.join(EXPORT_DIRECTORY, path.normalize(decodeURIComponent(pathname)))
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile()
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html')
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream'
  return { status: 200, contentType, body: readFileSync(filePath) }
}

async function fetchFromMetro(url: string): Promise<Resource> {
  const { status, headers, data } = await axios.get<Buffer>(url, {
    responseType: 'arraybuffer',
    headers: { 'Accept-Encoding': 'identity' },
    validateStatus: null,
  })
  return { status, contentType: String(headers['content-type']), body: data }
}

/**
 * Serves the preview from the Metro server at `metroUrl` or, without one, from a static export.
 * Each resource is loaded once, because Metro serializes the whole bundle for every request.
 */
export async function startPreviewServer(metroUrl: string | undefined): Promise<LocalServer> {
  const resources = new Map<string, Promise<Resource>>()
  const server = createServer(({ url = '/' }, response) => {
    const resource =
      resources.get(url) ?? (metroUrl ? fetchFromMetro(metroUrl + url) : readExportedFile(url))
    resources.set(url, resource)
    resource
      .then(({ status, contentType, body }) => {
        response.writeHead(status, { 'Content-Type': contentType }).end(body)
      })
      .catch((error: unknown) => response.writeHead(500).end(`${metroUrl ?? 'export'}: ${error}`))
  })
  const port = await listenOnFreePort(server)

  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
