import { useQuery } from '@tanstack/react-query'

import { useListQuery, useRecordQuery, type ListOptions } from '@/offline/queries'
import { useOnlineAction } from '@/offline/useOnlineAction'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getClient,
  getClientChanges,
  listClients,
  mergeClients,
  previewClientDeletion,
  type Client,
  type ClientCreate,
  type ClientUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base' })

/** A new client with the server's defaults. */
export function buildClient(values: ClientCreate): Client {
  return {
    email: null,
    phone: null,
    address: '',
    access_notes: '',
    is_deposit_exempt: false,
    is_booking_blocked: false,
    preferences: '',
    skin_type: '',
    undertone: '',
    allergies: '',
    skin_notes: '',
    products_used: [],
    private_notes: '',
    photo_consent: null,
    is_company: false,
    billing_contact: '',
    billing_email: null,
    billing_address: '',
    unreviewed_allergies: '',
    archived_at: null,
    possible_duplicate_of_id: null,
    is_duplicate_dismissed: false,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

/** What the allergy alert shows. A client embedded in another record has this as `allergies`. */
export function getAllergyAlert({ allergies, unreviewed_allergies }: Client): string {
  return [...new Set([allergies.trim(), unreviewed_allergies])].filter(Boolean).join('\n')
}

function compareNames(left: Client, right: Client): number {
  return nameCollator.compare(left.name, right.name)
}

function createListOptions(archived: boolean): ListOptions<Client> {
  return {
    resourceType: 'clients',
    params: { archived },
    fetchPage: (page) => listClients({ query: { archived, ...page } }),
    fetchDelta: (since) => getClientChanges({ query: { archived, since } }),
  }
}

export function useClientsQuery({ archived = false } = {}) {
  return useListQuery({
    ...createListOptions(archived),
    filter: (client) => (client.archived_at !== null) === archived,
    compare: compareNames,
  })
}

/** Unsorted. It shares the request and the cache entry of `useClientsQuery`. */
export function useClientsWithAllergiesQuery() {
  return useListQuery({
    ...createListOptions(false),
    filter: (client) => getAllergyAlert(client) !== '',
  })
}

export function useClientQuery(id: string | undefined) {
  return useRecordQuery({
    resourceType: 'clients',
    id,
    fetchRecord: (client_id) => getClient({ path: { client_id } }),
  })
}

export function useClientEdits() {
  const edits = useRecordEdits<Client, ClientCreate, ClientUpdate>('clients', '/clients')
  return {
    createClient(values: ClientCreate): string {
      const record = buildClient(values)
      edits.create({ body: values, record, label: `Add ${record.name}` })
      return record.id
    },
    updateClient(client: Client, patch: ClientUpdate) {
      edits.update({ id: client.id, baseRecord: client, patch, label: `Edit ${client.name}` })
    },
    deleteClient(client: Client) {
      edits.remove({ id: client.id, label: `Delete ${client.name}` })
    },
    archiveClient({ id, name }: Client) {
      const fields = { archived_at: new Date().toISOString() }
      edits.runAction({ id, action: 'archive', fields, label: `Archive ${name}` })
    },
    restoreClient({ id, name }: Client) {
      const fields = { archived_at: null }
      edits.runAction({ id, action: 'restore', fields, label: `Restore ${name}` })
    },
    dismissDuplicate({ id, name }: Client) {
      const fields = { possible_duplicate_of_id: null, is_duplicate_dismissed: true }
      edits.runAction({ id, action: 'dismiss-duplicate', fields, label: `Keep ${name} separate` })
    },
  }
}

/** Neither stored nor kept: outdated counts would understate what a delete removes. */
export function useClientDeletionPreviewQuery(clientId: string, enabled: boolean) {
  return useQuery({
    queryKey: ['client-deletion-preview', clientId],
    queryFn: async () => (await previewClientDeletion({ path: { client_id: clientId } })).data,
    enabled,
    persister: undefined,
    staleTime: 0,
    gcTime: 0,
  })
}

export function useMergeClients() {
  return useOnlineAction({
    run: ({ keptId, duplicateId }: { keptId: string; duplicateId: string }, headers) =>
      mergeClients({ path: { client_id: keptId }, body: { duplicate_id: duplicateId }, headers }),
    invalidates: ['clients', 'bookings', 'photos', 'documents', 'payments', 'sent_documents'],
    getRecordIds: ({ keptId, duplicateId }) => [keptId, duplicateId],
  })
}
