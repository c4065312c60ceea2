import { useEffect, useEffectEvent, useState } from 'react'

import type { WebViewProps } from '@/adapters'

async function fetchHtml(uri: string, headers: Record<string, string>): Promise<string> {
  const response = await fetch(uri, { headers })
  if (!response.ok) throw new Error(`GET ${uri} returned status=${response.status}`)
  return response.text()
}

function addBaseUrl(html: string, baseUrl: string | undefined): string {
  return baseUrl ? html.replace(/<head[^>]*>/, (head) => `${head}<base href="${baseUrl}">`) : html
}

export function IframeWebView({ source, title, onLoad, onError }: WebViewProps) {
  const [fetchedHtml, setFetchedHtml] = useState<string>()
  const reportError = useEffectEvent(() => onError?.())
  const uri = 'uri' in source ? source.uri : undefined
  const headersJson = 'uri' in source ? JSON.stringify(source.headers) : undefined

  // An iframe cannot send headers, so such a page is fetched and embedded as HTML.
  useEffect(() => {
    if (!uri || !headersJson) return
    fetchHtml(uri, JSON.parse(headersJson)).then(
      (html) => setFetchedHtml(addBaseUrl(html, uri)),
      () => reportError(),
    )
  }, [uri, headersJson])

  if (headersJson && !fetchedHtml) return null
  return (
    <iframe
      title={title}
      src={uri}
      srcDoc={'html' in source ? addBaseUrl(source.html, source.baseUrl) : fetchedHtml}
      onLoad={onLoad}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  )
}
