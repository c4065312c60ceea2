import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getClient,
  listClients,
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
    preferences: '',
    skin_type: '',
    undertone: '',
    allergies: '',
    skin_notes: '',
    products_used: [],
    private_notes: '',
    is_company: false,
    billing_contact: '',
    billing_email: null,
    billing_address: '',
    archived_at: null,
    possible_duplicate_of_id: null,
    is_duplicate_dismissed: false,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

function compareNames(left: Client, right: Client): number {
  return nameCollator.compare(left.name, right.name)
}

export function useClientsQuery({ archived = false } = {}) {
  return useListQuery({
    resourceType: 'clients',
    params: { archived },
    fetchPage: (page) => listClients({ query: { archived, ...page } }),
    filter: (client) => (client.archived_at !== null) === archived,
    compare: compareNames,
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
  }
}
