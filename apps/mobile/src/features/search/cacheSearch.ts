import type {
  Booking,
  Client,
  Document,
  Project,
  SearchResult,
  SentDocument,
} from '@/api/generated'
import { filterClients } from '@/features/clients/clientMatching'
import { createTextMatcher, foldText } from '@/formatting/textMatching'

/** As on the server. */
export const MAX_RESULTS_PER_TYPE = 10

export type CachedRecords = {
  clients: Client[]
  projects: Project[]
  bookings: Booking[]
  documents: Document[]
  sentDocuments: SentDocument[]
}

/** A result with the text and the client by which it is found. */
type Candidate = SearchResult & { clientId: string; text: string }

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

function describeProject(project: Project, clientNamesById: Map<string, string>): Candidate {
  const { id, title, po_number, client_id, created_at } = project
  const detail = clientNamesById.get(client_id) ?? ''
  const result = { type: 'project', id, title, detail, status: null, dated_at: created_at } as const
  return { ...result, clientId: '', text: `${title} ${po_number}` }
}

function listBookingCandidates(booking: Booking): Candidate[] {
  const { id, client, status, start_at, address, party_members } = booking
  const result = { type: 'booking', id, title: client.name, status, dated_at: start_at } as const
  return [
    ...party_members.map(({ name }) => ({ ...result, detail: name, text: name, clientId: '' })),
    { ...result, detail: address, text: address, clientId: client.id },
  ]
}

function describeDocument(document: Document): Candidate {
  return {
    type: document.type,
    id: document.id,
    title: document.number,
    detail: document.client.name,
    status: null,
    dated_at: document.created_at,
    clientId: document.client_id,
    text: `${document.number} ${document.po_number}`,
  }
}

function describeContract(contract: SentDocument): Candidate {
  const { id, title, status, client_id, client_name, created_at } = contract
  const result = { type: 'contract', id, title, status, dated_at: created_at } as const
  return { ...result, detail: client_name, clientId: client_id, text: title }
}

/** The offline counterpart of `GET /search`, over the records that are on the device. */
export function searchCachedRecords(records: CachedRecords, query: string): SearchResult[] {
  const clients = filterClients(records.clients, query).slice(0, MAX_RESULTS_PER_TYPE)
  const clientIds = new Set(clients.map(({ id }) => id))
  const clientNamesById = new Map(records.clients.map(({ id, name }) => [id, name]))
  const isMatch = createTextMatcher(query)
  const matches = [
    ...records.projects.map((project) => describeProject(project, clientNamesById)),
    ...records.bookings.flatMap(listBookingCandidates),
    ...records.documents.map(describeDocument),
    ...records.sentDocuments.filter(({ type }) => type === 'contract').map(describeContract),
  ]
    .filter(({ clientId, text }) => clientIds.has(clientId) || isMatch(foldText(text)))
    .sort((left, right) => Date.parse(right.dated_at ?? '') - Date.parse(left.dated_at ?? ''))
  const distinctMatches = new Map(matches.map((match) => [match.id, match]))
  return [...clients.map(describeClient), ...distinctMatches.values()]
}
