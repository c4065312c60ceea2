import { useQuery } from '@tanstack/react-query'

import { useListQuery, useRecordQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  getTemplate,
  listStarterTemplates,
  listTemplates,
  previewTemplate,
  type Template,
  type TemplateCreate,
  type TemplatePreviewRequest,
  type TemplateUpdate,
} from './generated'
import { createRecordFields } from './records'

export type TemplateType = Template['type']
export type TemplateContent = Pick<Template, 'type' | 'title' | 'body' | 'fields'>

export function buildTemplate(values: TemplateContent & { id?: string }): Template {
  return { ...values, ...createRecordFields(values.id) }
}

export function useTemplatesQuery() {
  return useListQuery({
    resourceType: 'templates',
    fetchPage: (page) => listTemplates({ query: page }),
    compare: (left, right) => left.title.localeCompare(right.title),
  })
}

export function useTemplateQuery(id: string | undefined) {
  return useRecordQuery({
    resourceType: 'templates',
    id,
    fetchRecord: (template_id) => getTemplate({ path: { template_id } }),
  })
}

export function useStarterTemplatesQuery() {
  return useQuery({
    queryKey: ['starter-templates'],
    queryFn: async () => (await listStarterTemplates()).data.items,
  })
}

/** A contract's body with its merge fields filled in. It is not stored on the device. */
export function useTemplatePreviewQuery(request: TemplatePreviewRequest | null) {
  return useQuery({
    queryKey: ['template-preview', request],
    queryFn: async () => request && (await previewTemplate({ body: request })).data,
    meta: { invalidatedBy: ['bookings', 'businesses', 'clients', 'documents'] },
    persister: undefined,
    gcTime: 0,
  })
}

export function useTemplateEdits() {
  const edits = useRecordEdits<Template, TemplateCreate, TemplateUpdate>('templates', '/templates')
  return {
    createTemplate(values: TemplateContent) {
      edits.create({ body: values, record: buildTemplate(values), label: `Add ${values.title}` })
    },
    updateTemplate(template: Template, patch: TemplateUpdate) {
      edits.update({
        id: template.id,
        baseRecord: template,
        patch,
        label: `Edit ${template.title}`,
      })
    },
    deleteTemplate({ id, title }: Template) {
      edits.remove({ id, label: `Delete ${title}` })
    },
  }
}
