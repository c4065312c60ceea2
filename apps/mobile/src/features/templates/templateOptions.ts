import { router } from 'expo-router'

import type { Template } from '@/api/generated'
import type { TemplateType } from '@/api/templates'

import { describeTemplate, TEMPLATE_TYPES } from './templateText'

/** The props of a Select among the templates of one type. */
export function getTemplateSelectProps(templates: Template[], type: TemplateType) {
  return {
    options: templates
      .filter((template) => template.type === type)
      .map((template) => ({
        value: template.id,
        label: template.title,
        subtitle: describeTemplate(template),
      })),
    createAction: {
      label: `New ${TEMPLATE_TYPES[type].noun}`,
      onPress: () => router.push(`/templates/starters?type=${type}`),
    },
  }
}
