import type { Client, SearchResult } from '@/api/generated'
import { filterClients } from '@/features/clients/clientMatching'
import { createTextMatcher, foldText } from '@/formatting/textMatching'

import { type Candidate, listCandidates, type SearchableRecords } from './candidates'

/** As on the server. */
export const MAX_RESULTS_PER_TYPE = 10

export type CachedRecords = Partial<SearchableRecords> & { clients: Client[] }

function describeClient(client: Client): SearchResult {
  return {
    type: 'client',
    id: client.id,
    title: client.name,
    detail: client.email ?? client.phone ?? '',
    status: client.archived_at && 'archived',
    dated_at: null,
  }
}

function toResult({
  type,
  id,
  title,
  detail = '',
  status = null,
  dated_at = null,
}: Candidate): SearchResult {
  return { type, id, title, detail, status, dated_at }
}

function getSortTime({ dated_at }: SearchResult): number {
  return dated_at ? Date.parse(dated_at) : 0
}

/** The offline counterpart of `GET /search`, over the records that are on the device. */
export function searchCachedRecords(records: CachedRecords, query: string): SearchResult[] {
  const clients = filterClients(records.clients, query).slice(0, MAX_RESULTS_PER_TYPE)
  const clientIds = new Set(clients.map(({ id }) => id))
  const clientNamesById = new Map(records.clients.map(({ id, name }) => [id, name]))
  const isMatch = createTextMatcher(query)
  const matches = listCandidates(records, clientNamesById)
    .filter(
      ({ clientId = '', title, text = title }) =>
        clientIds.has(clientId) || isMatch(foldText(text)),
    )
    .map(toResult)
    .sort((left, right) => getSortTime(right) - getSortTime(left))
  const distinctMatches = new Map(matches.map((match) => [match.id, match]))
  return [...clients.map(describeClient), ...distinctMatches.values()]
}
