import { FormikProvider, useFormik } from 'formik'
import { useRef, useState } from 'react'
import { Keyboard, View } from 'react-native'

import type { TemplateContent } from '@/api/templates'
import {
  Alert,
  Button,
  createValidator,
  FormTextField,
  IconButton,
  ScreenLayout,
  useConfirm,
  useUnsavedChangesGuard,
} from '@/components'

import {
  describeUnknownFields,
  insertMergeField,
  listUnknownMergeFields,
  type MergeField,
  type TextSelection,
} from '../mergeFields'
import { StarterNotice } from '../StarterNotice'
import { TEMPLATE_TYPES } from '../templateText'
import { MergeFieldSheet } from './MergeFieldSheet'
import { QuestionList } from './QuestionList'
import { templateSchema } from './templateFormValues'
import { TemplatePreviewSheet } from './TemplatePreviewSheet'

const BODY_MIN_HEIGHT = 280

type Props = {
  template: TemplateContent
  isStarter?: boolean
  onSave: (values: TemplateContent, initialValues: TemplateContent) => void
  onDelete?: () => void
}

export function TemplateEditor({ template, isStarter = false, onSave, onDelete }: Props) {
  const { type, title, body, fields } = template
  const { noun } = TEMPLATE_TYPES[type]
  const confirm = useConfirm()
  const [openSheet, setOpenSheet] = useState<'mergeField' | 'preview' | null>(null)
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState({ type, title, body, fields })
  const selection = useRef<TextSelection>({ start: body.length, end: body.length })
  const formik = useFormik({
    initialValues,
    validate: createValidator(templateSchema),
    onSubmit(values) {
      onSave({ ...values, title: values.title.trim() }, initialValues)
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const unknownFields = listUnknownMergeFields(formik.values.body)

  function showSheet(sheet: typeof openSheet) {
    Keyboard.dismiss()
    setOpenSheet(sheet)
  }

  function insertField(field: MergeField) {
    const result = insertMergeField(formik.values.body, selection.current, field)
    selection.current = { start: result.cursorIndex, end: result.cursorIndex }
    void formik.setFieldValue('body', result.body)
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message: `What you already sent stays as it is.${type === 'intake' ? ' Services that require it stop asking for it.' : ''}`,
      confirmLabel: `Delete ${noun}`,
      destructive: true,
    })
    if (!isConfirmed) return
    leaveScreen()
    onDelete?.()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle={`${onDelete ? 'Edit' : 'New'} ${noun}`}
        actions={
          <IconButton
            variant="inverse"
            icon="eye-outline"
            label="Preview"
            onPress={() => showSheet('preview')}
          />
        }
        footer={
          <>
            {unknownFields.length > 0 && (
              <Alert
                tone="warning"
                title={describeUnknownFields(unknownFields)}
                message="Correct it before you send this."
              />
            )}
            <View className="flex-row gap-3">
              {type === 'contract' && (
                <Button
                  variant="outline"
                  label="Insert field"
                  className="flex-1"
                  onPress={() => showSheet('mergeField')}
                />
              )}
              <Button
                label="Save"
                className="flex-1"
                disabled={formik.isSubmitting}
                onPress={formik.handleSubmit}
              />
            </View>
          </>
        }
      >
        {isStarter && <StarterNotice />}
        <FormTextField name="title" label="Title" maxLength={200} />
        {type === 'contract' ? (
          <FormTextField
            multiline
            name="body"
            label="Terms"
            hint="A short numbered line, like “2. Payment”, becomes a heading."
            scrollEnabled={false}
            style={{ minHeight: BODY_MIN_HEIGHT }}
            onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
          />
        ) : (
          <QuestionList />
        )}
        {onDelete && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={`Delete ${noun}`}
            className="mt-4"
            onPress={() => void confirmDeletion()}
          />
        )}
      </ScreenLayout>
      <MergeFieldSheet
        visible={openSheet === 'mergeField'}
        onSelect={insertField}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'preview' && (
        <TemplatePreviewSheet template={formik.values} onClose={() => setOpenSheet(null)} />
      )}
    </FormikProvider>
  )
}
