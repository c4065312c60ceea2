// Keeps an open timeline current. While the network is down, the last version stays on screen.
const REFRESH_INTERVAL_MS = 30000

async function refreshTimeline() {
  if (document.hidden) return
  const response = await fetch(location.href).catch(() => null)
  if (response?.status === 404) location.reload()
  if (!response?.ok) return
  const { body } = new DOMParser().parseFromString(await response.text(), 'text/html')
  if (!body.isEqualNode(document.body)) document.body.replaceWith(body)
}

setInterval(refreshTimeline, REFRESH_INTERVAL_MS)
document.addEventListener('visibilitychange', refreshTimeline)
