import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'
import { View } from 'react-native'

import type { Booking, Look } from '@/api/generated'
import { useProjectQuery } from '@/api/projects'
import {
  Button,
  createValidator,
  FormTextField,
  ScreenLayout,
  SectionHeader,
  useUnsavedChangesGuard,
} from '@/components'

import { hasContinuity } from '../lookText'
import { identifyLookPerson } from '../people'
import { ProductWarnings } from '../ProductWarnings'
import { CopyLookButton } from './CopyLookButton'
import { FaceChartField } from './FaceChartField'
import { lookFormSchema, toFormValues, toLookBody, type LookBody } from './lookFormValues'
import { ProductsField } from './ProductsField'

type Props = {
  title: string
  booking: Booking
  look: Look
  onSave: (body: LookBody, initialBody: LookBody) => void
}

export function LookForm({ title, booking, look, onSave }: Props) {
  const project = useProjectQuery(booking.project_id).data
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState(() => toFormValues(look))
  const formik = useFormik({
    initialValues,
    validate: createValidator(lookFormSchema),
    onSubmit(values) {
      onSave(toLookBody(values), toLookBody(initialValues))
      leaveScreen()
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const person = identifyLookPerson(booking, look)
  const isContinuity =
    booking.kind === 'production' || project?.kind === 'production' || hasContinuity(look)

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        overline={title}
        title={person.name}
        footer={
          <Button label="Save look" disabled={formik.isSubmitting} onPress={formik.handleSubmit} />
        }
      >
        <CopyLookButton booking={booking} person={person} />
        <FormTextField
          name="title"
          label="Name of the look"
          placeholder={isContinuity ? 'Harbor ball' : 'Soft bronze'}
        />
        {isContinuity && <ContinuityFields />}
        <SectionHeader title="Products" />
        <ProductWarnings booking={booking} person={person} products={formik.values.products} />
        <ProductsField booking={booking} person={person} />
        <SectionHeader title="Face chart" detail="Tap an area to colour it" />
        <FaceChartField />
        {isContinuity && (
          <FormTextField
            name="continuity_notes"
            label="Continuity notes"
            hint="Printed in the continuity book. Keep skin details out of these."
            multiline
          />
        )}
        <FormTextField name="notes" label="Private notes" hint="Only you see these." multiline />
      </ScreenLayout>
    </FormikProvider>
  )
}

function ContinuityFields() {
  return (
    <>
      <FormTextField name="character" label="Character" autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormTextField
          name="look_number"
          label="Look number"
          autoCorrect={false}
          className="flex-1"
        />
        <FormTextField name="story_day" label="Story day" autoCorrect={false} className="flex-1" />
      </View>
      <FormTextField name="scenes" label="Scenes" placeholder="14, 15, 22A" autoCorrect={false} />
    </>
  )
}
