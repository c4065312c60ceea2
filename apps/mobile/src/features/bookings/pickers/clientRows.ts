import type { Client } from '@/api/generated'

const MAX_RECENT_COUNT = 6

/** A string is a section heading. */
export type ClientRow = Client | string

export function listClientRows(clients: Client[], recentClientIds: string[]): ClientRow[] {
  const clientsById = new Map(clients.map((client) => [client.id, client]))
  const recentClients = [...new Set(recentClientIds)]
    .flatMap((id) => clientsById.get(id) ?? [])
    .slice(0, MAX_RECENT_COUNT)
  if (recentClients.length === 0) return clients

  const otherClients = clients.filter((client) => !recentClients.includes(client))
  const otherRows = otherClients.length > 0 ? ['Everyone else', ...otherClients] : []
  return ['Recent', ...recentClients, ...otherRows]
}
