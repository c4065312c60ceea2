import { useState } from 'react'

import type { FormField } from '@/api/generated'
import { Alert, Button, ListItem, ReorderableList, SectionHeader, useFormField } from '@/components'
import { createId } from '@/offline/ids'

import { describeField } from '../templateText'
import { QuestionSheet } from './QuestionSheet'
import { MAX_FIELD_COUNT } from './templateFormValues'

function createField(): FormField {
  return {
    id: createId(),
    label: '',
    type: 'text',
    required: false,
    options: [],
    multiple: false,
    profile_field: null,
  }
}

export function QuestionList() {
  const { value: fields, error, setValue } = useFormField<FormField[]>('fields')
  const [openField, setOpenField] = useState<FormField | null>(null)
  const isListed = fields.some(({ id }) => id === openField?.id)

  function saveField(edited: FormField) {
    const replaced = fields.map((field) => (field.id === edited.id ? edited : field))
    setValue(isListed ? replaced : [...fields, edited])
    setOpenField(null)
  }

  function removeOpenField() {
    setValue(fields.filter(({ id }) => id !== openField?.id))
    setOpenField(null)
  }

  return (
    <>
      <SectionHeader title="Questions" />
      {fields.length > 0 && (
        <ReorderableList
          items={fields}
          getKey={({ id }) => id}
          getLabel={({ label }) => label}
          onReorder={setValue}
          renderItem={(field) => (
            <ListItem
              title={field.label}
              subtitle={describeField(field)}
              showChevron={false}
              onPress={() => setOpenField(field)}
            />
          )}
        />
      )}
      {error ? <Alert message={error} /> : null}
      <Button
        variant="tonal"
        size="small"
        icon="add"
        label="Add question"
        disabled={fields.length >= MAX_FIELD_COUNT}
        onPress={() => setOpenField(createField())}
      />
      {openField && (
        <QuestionSheet
          field={openField}
          onSave={saveField}
          onRemove={isListed ? removeOpenField : undefined}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  )
}
