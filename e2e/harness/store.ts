import type { Artist } from './artists'
import { getApiUrl } from './environment'

function getStoreUrl(artist: Artist): string {
  return `${getApiUrl()}/dev/store/${artist.business.id}`
}

export async function setPurchaseOutcome(artist: Artist, outcome: string): Promise<void> {
  await artist.client.instance.put(getStoreUrl(artist), { outcome })
}

/** Completes a purchase in the dev store without the app or the server hearing of it. */
export async function buyInStore(artist: Artist): Promise<void> {
  await artist.client.instance.post(`${getStoreUrl(artist)}/purchase`)
}
