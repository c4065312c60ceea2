import { router } from 'expo-router'
import { useState } from 'react'

import type { Template } from '@/api/generated'
import { useTemplatesQuery, type TemplateType } from '@/api/templates'
import {
  Badge,
  EmptyState,
  IconButton,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SegmentedControl,
  Text,
} from '@/components'

import { listUnknownMergeFields } from './mergeFields'
import { describeTemplate, TEMPLATE_TYPES } from './templateText'

const TYPE_OPTIONS = (['contract', 'intake'] as const).map((value) => ({
  value,
  label: TEMPLATE_TYPES[value].plural,
}))

const PURPOSES: Record<TemplateType, string> = {
  contract: 'Write your terms once. Names, dates and amounts fill in for each client.',
  intake: 'Ask about skin, allergies and the look before the day. Answers can go to the profile.',
}

export function TemplateListScreen() {
  const [type, setType] = useState<TemplateType>('contract')
  const templatesQuery = useTemplatesQuery()
  const { noun } = TEMPLATE_TYPES[type]
  const openStarters = () => router.push(`/templates/starters?type=${type}`)

  return (
    <ScreenLayout
      navigation="back"
      title="Templates"
      actions={
        <IconButton variant="accent" icon="add" label={`New ${noun}`} onPress={openStarters} />
      }
      headerContent={
        <SegmentedControl
          variant="inverse"
          options={TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
      }
      onRefresh={templatesQuery.refetch}
    >
      <QueryBoundary query={templatesQuery}>
        {(allTemplates) => {
          const templates = allTemplates.filter((template) => template.type === type)
          return templates.length === 0 ? (
            <EmptyState
              motif="document"
              title={`No ${noun}s yet`}
              message={PURPOSES[type]}
              action={{ label: 'Choose a starter', onPress: openStarters }}
            />
          ) : (
            <>
              <ListCard>
                {templates.map((template) => (
                  <TemplateRow key={template.id} template={template} />
                ))}
              </ListCard>
              <Text variant="small" color="textSecondary" className="px-4 text-center">
                Send one from a booking or a client. Editing it never changes what you already sent.
              </Text>
            </>
          )
        }}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function TemplateRow({ template }: { template: Template }) {
  const hasUnknownField = listUnknownMergeFields(template.body).length > 0

  return (
    <ListItem
      icon={TEMPLATE_TYPES[template.type].icon}
      title={template.title}
      subtitle={describeTemplate(template)}
      trailing={hasUnknownField && <Badge tone="warning" label="Check fields" />}
      onPress={() => router.push(`/templates/${template.id}`)}
    />
  )
}
