import type {
  Booking,
  Document,
  Expense,
  Inquiry,
  Look,
  Payment,
  PortfolioItem,
  Project,
  SearchResult,
  SentDocument,
  Service,
  Template,
} from '@/api/generated'

/** The records that search finds besides clients, by resource type. */
export type SearchableRecords = {
  projects: Project[]
  bookings: Booking[]
  documents: Document[]
  sent_documents: SentDocument[]
  inquiries: Inquiry[]
  payments: Payment[]
  expenses: Expense[]
  looks: Look[]
  portfolio_items: PortfolioItem[]
  services: Service[]
  templates: Template[]
}

/** A result with the text and the client by which it is found. The default `text` is `title`. */
export type Candidate = Pick<SearchResult, 'type' | 'id' | 'title'> &
  Partial<SearchResult> & { text?: string; clientId?: string }

function describeProject(project: Project, clientNamesById: Map<string, string>): Candidate {
  const { id, title, po_number, client_id, created_at } = project
  const detail = clientNamesById.get(client_id)
  return { type: 'project', id, title, detail, dated_at: created_at, text: `${title} ${po_number}` }
}

function listBookingCandidates(booking: Booking): Candidate[] {
  const { id, client, status, start_at, address, party_members } = booking
  const result = { type: 'booking', id, title: client.name, status, dated_at: start_at } as const
  return [
    ...party_members.map(({ name }) => ({ ...result, detail: name, text: name })),
    { ...result, detail: address, text: address, clientId: client.id },
  ]
}

function describeDocument({
  type,
  id,
  number,
  po_number,
  client,
  created_at,
}: Document): Candidate {
  const result = { type, id, title: number, detail: client.name, dated_at: created_at }
  return { ...result, text: `${number} ${po_number}`, clientId: client.id }
}

function describeSentDocument(sentDocument: SentDocument): Candidate {
  const { id, title, status, client_id, client_name, created_at } = sentDocument
  const result = { id, title, status, detail: client_name, dated_at: created_at }
  return { ...result, type: 'sent_document', clientId: client_id }
}

function describeInquiry({ id, name, email, venue, date }: Inquiry): Candidate {
  const text = `${name} ${email} ${venue}`
  return { type: 'inquiry', id, title: name, detail: venue, dated_at: date, text }
}

function describePayment({ id, client_name, provider, provider_ref, paid_at }: Payment): Candidate {
  const text = provider === 'stripe' ? '' : provider_ref
  return { type: 'payment', id, title: client_name, detail: text, dated_at: paid_at, text }
}

function describeExpense({ id, description, date }: Expense): Candidate {
  return { type: 'expense', id, title: description, dated_at: date }
}

function describeLook({ id, title, character, person_name, created_at }: Look): Candidate {
  const result = { id, title: title || character, detail: person_name, dated_at: created_at }
  return { ...result, type: 'look', text: `${title} ${character}` }
}

export function listCandidates(
  records: Partial<SearchableRecords>,
  clientNamesById: Map<string, string>,
): Candidate[] {
  return [
    records.projects?.map((project) => describeProject(project, clientNamesById)),
    records.bookings?.flatMap(listBookingCandidates),
    records.documents?.map(describeDocument),
    records.sent_documents?.map(describeSentDocument),
    records.inquiries?.map(describeInquiry),
    records.payments?.map(describePayment),
    records.expenses?.map(describeExpense),
    records.looks?.map(describeLook),
    records.portfolio_items?.map(({ id, caption }): Candidate => ({
      type: 'portfolio_item',
      id,
      title: caption,
    })),
    records.services?.map(({ id, name }): Candidate => ({ type: 'service', id, title: name })),
    records.templates?.map(({ id, title }): Candidate => ({ type: 'template', id, title })),
  ].flatMap((candidates) => candidates ?? [])
}
