import type {
  FormField,
  PaperworkLink,
  ReadinessItem,
  SentDocument,
  Template,
} from '@/api/generated'
import { createRecordFields } from '@/api/records'
import { buildTemplate } from '@/api/templates'

export function makeFormField(values: Partial<FormField> = {}): FormField {
  return {
    id: 'allergies',
    label: 'Any allergies?',
    type: 'text',
    required: false,
    options: [],
    multiple: false,
    profile_field: 'allergies',
    ...values,
  }
}

export function makeTemplate(values: Partial<Template> = {}): Template {
  return buildTemplate({
    type: 'contract',
    title: 'Bridal agreement',
    body: 'Makeup for {client_name}.',
    fields: [],
    ...values,
  })
}

export function makeSentDocument(values: Partial<SentDocument> = {}): SentDocument {
  const record = createRecordFields(values.id)
  return {
    ...record,
    template_id: null,
    client_id: '',
    booking_id: null,
    type: 'contract',
    status: 'sent',
    public_token: record.id,
    public_url: `https://brushbook.example/sign/${record.id}`,
    title: 'Bridal agreement',
    client_name: 'Dana Reyes',
    rendered_body: '',
    body_sha256: '',
    sections: [],
    fields: [],
    sent_to: null,
    sent_at: record.created_at,
    viewed_at: null,
    signed_at: null,
    signature_name: null,
    consent_text: null,
    signer_ip: null,
    signer_user_agent: null,
    submitted_at: null,
    answers: {},
    answer_rows: [],
    allergy_answer: null,
    reviewed_at: null,
    ...values,
  }
}

export function makePaperworkLink(values: Partial<PaperworkLink> = {}): PaperworkLink {
  const { id, created_at } = createRecordFields()
  return {
    id,
    booking_id: '',
    public_url: `https://brushbook.example/sign/${id}`,
    quote_id: null,
    contract_id: null,
    form_id: null,
    includes_deposit: false,
    sent_to: null,
    sent_at: created_at,
    viewed_at: null,
    ...values,
  }
}

export function makeReadinessItem(values: Partial<ReadinessItem> = {}): ReadinessItem {
  return {
    kind: 'contract',
    is_done: false,
    status: 'not_sent',
    record_id: null,
    dated_at: null,
    amount_cents: null,
    due_date: null,
    allergy_answer: null,
    ...values,
  }
}
