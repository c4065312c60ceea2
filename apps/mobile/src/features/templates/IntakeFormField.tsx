import { useTemplatesQuery } from '@/api/templates'
import { FormSelect } from '@/components'

import { getTemplateSelectProps } from './templateOptions'

/** The service editor's field. */
export function IntakeFormField() {
  const templates = useTemplatesQuery().data ?? []

  return (
    <FormSelect
      clearable
      name="intake_form_id"
      label="Required intake form"
      placeholder="None"
      hint="Clients fill it in while they book on your page."
      {...getTemplateSelectProps(templates, 'intake')}
    />
  )
}
