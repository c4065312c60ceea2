import type { SentDocumentCreate, Template, TemplatePreview } from '@/api/generated'
import { zDelivery, zSentDocumentCreate, zTemplateCreate } from '@/api/generated/zod.gen'
import { buildTemplate } from '@/api/templates'
import { listUnknownMergeFields } from '@/features/templates/mergeFields'
import type { Fields } from '@/offline/patches'
import { makeSentDocument } from '@test/paperworkFactories'

import { createCollectionRoutes, paginate, validateBody } from '../collection'
import type { Routes } from '../routing'

function buildDeliveryFields(id: string, body: Fields): Fields {
  validateBody(zDelivery, body)
  return { public_url: `https://brushbook.example/sign/${id}`, sent_to: body.email ?? null }
}

/** Tests insert `readiness` rows: the checklist is derived only on the server. */
export const paperworkRoutes: Routes = {
  ...createCollectionRoutes({
    table: 'templates',
    path: '/templates',
    build: (body: Template) => buildTemplate(body),
    createSchema: zTemplateCreate,
  }),
  'GET /templates/starters': ({ query }, api) => paginate(api.list('starters'), query),
  'POST /templates/preview': ({ body }): TemplatePreview => {
    const text = String(body.body)
    return {
      sections: [{ number: '', heading: '', spans: [{ text, kind: 'text' }] }],
      unknown_fields: listUnknownMergeFields(text),
      missing_fields: !body.booking_id && text.includes('{event_date}') ? ['event_date'] : [],
    }
  },

  'GET /sent-documents': ({ query }, api) => {
    const names = ['client_id', 'booking_id'].filter((name) => query.has(name))
    const documents = api
      .list('sent_documents')
      .filter((document) => names.every((name) => document[name] === query.get(name)))
    return paginate(documents, query)
  },
  'POST /sent-documents': ({ body }, api) => {
    validateBody(zSentDocumentCreate, body)
    const { template_id, client_id, booking_id = null, email = null } = body as SentDocumentCreate
    const { type, title } = api.get('templates', template_id) as Template
    const values = { template_id, client_id, booking_id, type, title, sent_to: email }
    return api.insert('sent_documents', makeSentDocument(values))
  },
  'GET /sent-documents/:id': ({ id }, api) => api.get('sent_documents', id),
  'POST /sent-documents/:id/send': ({ id, body }, api) =>
    api.update('sent_documents', id, buildDeliveryFields(id, body)),
  'POST /sent-documents/:id/revoke-link': ({ id }, api) =>
    api.update('sent_documents', id, { public_url: null }),
  'POST /sent-documents/:id/review': ({ id, body }, api) =>
    api.update('sent_documents', id, { ...body, reviewed_at: new Date().toISOString() }),

  'POST /paperwork-links/:id/send': ({ id, body }, api) =>
    api.update('paperwork_links', id, buildDeliveryFields(id, body)),
  'POST /paperwork-links/:id/revoke-link': ({ id }, api) =>
    api.update('paperwork_links', id, { public_url: null }),

  'GET /readiness': ({ query }, api) => paginate(api.list('readiness'), query),
  'GET /bookings/:id/readiness': ({ id }, api) => {
    const link = api.list('paperwork_links').find(({ booking_id }) => booking_id === id) ?? null
    return api.find('readiness', id) ?? { id, items: [], link }
  },
}
