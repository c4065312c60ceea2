import { useLocalSearchParams } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import { useTemplateEdits, useTemplateQuery } from '@/api/templates'
import { EmptyState, FormSkeleton, navigateBack, QueryBoundary, ScreenLayout } from '@/components'
import { diffValues } from '@/offline/patches'

import { TemplateEditor } from './TemplateEditor'

export function EditTemplateScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const templateQuery = useTemplateQuery(id)
  const { updateTemplate, deleteTemplate } = useTemplateEdits()
  const template = templateQuery.data

  if (template) {
    return (
      <TemplateEditor
        template={template}
        onSave={(values, initialValues) =>
          updateTemplate(template, diffValues(initialValues, values, []))
        }
        onDelete={() => deleteTemplate(template)}
      />
    )
  }
  return (
    <ScreenLayout navigation="close" navigationTitle="Edit template">
      {hasErrorCode(templateQuery.error, 'not_found') ? (
        <EmptyState
          motif="document"
          title="This template was deleted"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryBoundary query={templateQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryBoundary>
      )}
    </ScreenLayout>
  )
}
