import { useLocalSearchParams } from 'expo-router'

import { useStarterTemplatesQuery, useTemplateEdits } from '@/api/templates'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'

import { TEMPLATE_TYPES } from '../templateText'
import { TemplateEditor } from './TemplateEditor'

export function NewTemplateScreen() {
  const params = useLocalSearchParams<{ type?: string; starter?: string }>()
  const type = params.type === 'intake' ? 'intake' : 'contract'
  const startersQuery = useStarterTemplatesQuery()
  const { createTemplate } = useTemplateEdits()
  const starter = startersQuery.data?.find(({ id }) => id === params.starter)

  if (params.starter && !startersQuery.data) {
    return (
      <ScreenLayout navigation="close" navigationTitle={`New ${TEMPLATE_TYPES[type].noun}`}>
        <QueryBoundary query={startersQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryBoundary>
      </ScreenLayout>
    )
  }
  return (
    <TemplateEditor
      template={starter ?? { type, title: '', body: '', fields: [] }}
      isStarter={starter !== undefined}
      onSave={createTemplate}
    />
  )
}
