import { FormikProvider, useFormik } from 'formik'
import { View } from 'react-native'

import type { FormField } from '@/api/generated'
import {
  BottomSheet,
  Button,
  createValidator,
  FormSelect,
  FormSwitch,
  FormTextField,
  SegmentedControl,
  useConfirmDiscard,
} from '@/components'

import { FIELD_TYPE_LABELS, PROFILE_FIELD_LABELS } from '../templateText'
import { fieldSchema, listProfileFields, toFieldValues, toFormField } from './templateFormValues'

const TYPE_OPTIONS = fieldSchema.shape.type.options.map((value) => ({
  value,
  label: FIELD_TYPE_LABELS[value],
}))

type Props = {
  field: FormField
  onSave: (field: FormField) => void
  onRemove?: () => void
  onClose: () => void
}

export function QuestionSheet({ field, onSave, onRemove, onClose }: Props) {
  const confirmDiscard = useConfirmDiscard()
  const formik = useFormik({
    initialValues: toFieldValues(field),
    validate: createValidator(fieldSchema),
    onSubmit: (values) => onSave(toFormField(values)),
  })
  const { type } = formik.values
  const profileOptions = listProfileFields(type).map((value) => ({
    value,
    label: PROFILE_FIELD_LABELS[value],
  }))

  async function requestClose() {
    if (!formik.dirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title={onRemove ? 'Edit question' : 'New question'}
      footer={
        <View className="flex-row gap-3">
          {onRemove && (
            <Button variant="outline" label="Remove" className="flex-1" onPress={onRemove} />
          )}
          <Button label="Done" className="flex-1" onPress={() => void formik.submitForm()} />
        </View>
      }
    >
      <FormikProvider value={formik}>
        <SegmentedControl
          options={TYPE_OPTIONS}
          value={type}
          onChange={(value) => void formik.setFieldValue('type', value)}
        />
        <FormTextField name="label" label="Question" maxLength={500} />
        {type === 'choice' && (
          <FormTextField multiline name="optionsText" label="Options" hint="One per line" />
        )}
        <View>
          {type === 'choice' && <FormSwitch name="multiple" label="Allow several choices" />}
          <FormSwitch name="required" label="Required" />
        </View>
        {profileOptions.length > 0 && (
          <FormSelect
            clearable
            name="profile_field"
            label="Goes to the profile as"
            placeholder="Nothing"
            hint="You review each answer before it changes the profile."
            options={profileOptions}
          />
        )}
      </FormikProvider>
    </BottomSheet>
  )
}
