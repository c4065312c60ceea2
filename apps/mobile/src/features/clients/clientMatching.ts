import type { Client } from '@/api/generated'
import { createTextMatcher, foldText } from '@/formatting/textMatching'

export type DuplicateReason = 'booking_page' | 'name' | 'email' | 'phone'
export type DuplicatePair = { client: Client; duplicate: Client; reason: DuplicateReason }

// Folding thousands of clients on every keystroke would make typing lag.
const searchTextByClient = new WeakMap<Client, string>()

function getSearchText(client: Client): string {
  const { name, email, phone, address, billing_contact, billing_email } = client
  const text =
    searchTextByClient.get(client) ??
    foldText(
      [name, email, phone?.replace(/\D/g, ''), address, billing_contact, billing_email].join(' '),
    )
  searchTextByClient.set(client, text)
  return text
}

export function filterClients(clients: Client[], query: string): Client[] {
  if (!query.trim()) return clients
  const isMatch = createTextMatcher(query)
  return clients.filter((client) => isMatch(getSearchText(client)))
}

/** Relatives share an email or a phone number, so a shared one counts only with the first name. */
function listIdentityKeys({ name, email, phone }: Client): [DuplicateReason, string][] {
  const foldedName = foldText(name)
  const [firstName] = foldedName.split(' ')
  const keys: [DuplicateReason, string][] = []
  if (email) keys.push(['email', `${firstName}\n${email}`])
  if (phone) keys.push(['phone', `${firstName}\n${phone}`])
  return [...keys, ['name', foldedName]]
}

function hasDifferentContacts(left: Client, right: Client): boolean {
  const isDifferent = (field: 'email' | 'phone') =>
    Boolean(left[field] && right[field] && left[field] !== right[field])
  return isDifferent('email') && isDifferent('phone')
}

/** Pairs each client that looks like an earlier one with that earlier client. */
export function findDuplicatePairs(clients: Client[]): DuplicatePair[] {
  const clientsById = new Map(clients.map((client) => [client.id, client]))
  const firstClientByKey = new Map<string, Client>()
  const oldestFirst = [...clients].sort(
    (left, right) => Date.parse(left.created_at) - Date.parse(right.created_at),
  )

  return oldestFirst.flatMap((duplicate) => {
    const markedClient = clientsById.get(duplicate.possible_duplicate_of_id ?? '')
    const pairs: DuplicatePair[] = markedClient
      ? [{ client: markedClient, duplicate, reason: 'booking_page' }]
      : []
    for (const [reason, key] of listIdentityKeys(duplicate)) {
      const client = firstClientByKey.get(key)
      if (!client) firstClientByKey.set(key, duplicate)
      else if (!hasDifferentContacts(client, duplicate)) pairs.push({ client, duplicate, reason })
    }
    return duplicate.is_duplicate_dismissed ? [] : pairs.slice(0, 1)
  })
}
