import { useLocalSearchParams } from 'expo-router'

import { useTemplateEdits, useTemplateQuery } from '@/api/templates'
import { FormSkeleton } from '@/components'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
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
    <RecordFallbackScreen
      query={templateQuery}
      navigation="close"
      navigationTitle="Edit template"
      notFound={{ motif: 'document', title: 'This template was deleted' }}
      skeleton={<FormSkeleton />}
    />
  )
}
