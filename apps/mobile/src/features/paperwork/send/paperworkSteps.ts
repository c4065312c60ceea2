import type { Booking, Document, SentDocument, Template } from '@/api/generated'
import { isComplete } from '@/api/sentDocuments'
import type { TemplateType } from '@/api/templates'

export type StepValues = {
  quote_id: string | null
  contract_template_id: string | null
  form_template_id: string | null
  includes_deposit: boolean
  deposit_cents: number | null
}

/** A booking's records, each list newest first. */
export type PaperworkSources = {
  booking: Booking
  documents: Document[]
  sentDocuments: SentDocument[]
  templates: Template[]
}

const OPEN_QUOTE_STATUSES: Document['status'][] = ['draft', 'sent', 'declined']
const INACTIVE_STATUSES: Document['status'][] = ['draft', 'declined', 'void']

export function listOpenQuotes(documents: Document[]): Document[] {
  return documents.filter(
    ({ type, status }) => type === 'quote' && OPEN_QUOTE_STATUSES.includes(status),
  )
}

/** The quote or invoice that sets the deposit once the link is sent, if any does. */
export function findDepositDocument(documents: Document[], quoteId: string | null) {
  return documents.find(
    ({ id, status, deposit_cents }) =>
      deposit_cents > 0 && (id === quoteId || !INACTIVE_STATUSES.includes(status)),
  )
}

/** Nothing if the step is done; otherwise the template that was sent, or the only one. */
function suggestTemplateId({ sentDocuments, templates }: PaperworkSources, type: TemplateType) {
  const sentDocument = sentDocuments.find((document) => document.type === type)
  if (sentDocument) return isComplete(sentDocument) ? null : sentDocument.template_id
  const [template, ...otherTemplates] = templates.filter((candidate) => candidate.type === type)
  return template && otherTemplates.length === 0 ? template.id : null
}

export function suggestSteps(sources: PaperworkSources): StepValues {
  const { booking, documents } = sources
  const quoteId = listOpenQuotes(documents)[0]?.id ?? null
  return {
    quote_id: quoteId,
    contract_template_id: suggestTemplateId(sources, 'contract'),
    form_template_id: suggestTemplateId(sources, 'intake'),
    includes_deposit: booking.deposit_cents > 0 || Boolean(findDepositDocument(documents, quoteId)),
    deposit_cents: booking.deposit_cents || null,
  }
}

export function describeConfirmation(hasDeposit: boolean, hasContract: boolean): string {
  if (hasDeposit) return 'This request is confirmed when its deposit is paid.'
  if (hasContract) return 'This request is confirmed when the contract is signed.'
  return 'Without a contract or a deposit, you confirm this request yourself.'
}
