import { FormikProvider, useFormik } from 'formik'
import { useState } from 'react'

import { useBusiness, useBusinessEdits } from '@/api/business'
import { updateBusiness, type BusinessUpdate } from '@/api/generated'
import { useRegionsQuery } from '@/api/regions'
import {
  Alert,
  Button,
  createValidator,
  FormSkeleton,
  FormTextField,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  useUnsavedChangesGuard,
} from '@/components'
import { EmailField } from '@/features/auth/credentialFields'
import { ErrorAlert } from '@/features/auth/ErrorAlert'
import { diffValues } from '@/offline/patches'
import { useOnlineAction } from '@/offline/useOnlineAction'

import { BrandFields } from './BrandFields'
import { businessFormSchema, toBusinessBody, toBusinessFormValues } from './businessForm'
import { RegionFields } from './RegionFields'
import { SlugField } from './SlugField'
import { WorkTypesField } from './WorkTypesField'

export function BusinessProfileScreen() {
  const business = useBusiness()
  const edits = useBusinessEdits()
  const regionsQuery = useRegionsQuery()
  const onlineUpdate = useOnlineAction({
    run: (body: BusinessUpdate, headers) => updateBusiness({ body, headers }),
    invalidates: ['businesses'],
  })
  // Fixed at opening: a field that another device changes meanwhile must not count as edited here.
  const [initialValues] = useState(() => toBusinessFormValues(business))
  const formik = useFormik({
    initialValues,
    validate: createValidator(businessFormSchema),
    onSubmit(values) {
      const patch = diffValues(toBusinessBody(initialValues), toBusinessBody(values))
      // Only the server knows whether the slug is free and whether the currency is locked.
      if (patch.slug || patch.currency) {
        onlineUpdate.mutate(patch, { onSuccess: () => leaveScreen() })
      } else {
        edits.updateBusiness(patch, 'Edit business profile')
        leaveScreen()
      }
    },
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)
  const { slug, currency } = formik.values

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="close"
        navigationTitle="Business profile"
        footer={
          <>
            <ErrorAlert error={onlineUpdate.error} />
            <Button label="Save" loading={onlineUpdate.isPending} onPress={formik.handleSubmit} />
          </>
        }
      >
        <FormTextField name="name" label="Business name" autoCapitalize="words" maxLength={200} />
        <FormTextField name="artist_name" label="Your name" autoComplete="name" maxLength={200} />
        <SlugField slug={slug} hint="The end of your booking link." />
        {slug !== initialValues.slug && (
          <Alert tone="warning" message="Links and QR codes you’ve shared will stop working." />
        )}
        <WorkTypesField />

        <SectionHeader title="Brand" />
        <BrandFields />

        <SectionHeader title="Contact" detail="Clients see these" />
        <EmailField
          name="contact_email"
          label="Email for replies"
          hint="If it’s empty, replies go to the email you sign in with."
        />
        <FormTextField name="phone" label="Phone" keyboardType="phone-pad" maxLength={200} />
        <FormTextField multiline name="address" label="Studio address" maxLength={1000} />

        <SectionHeader title="Region and tax" />
        <QueryBoundary compact query={regionsQuery} skeleton={<FormSkeleton />}>
          {(regions) => (
            <RegionFields
              regions={regions}
              onCountryChange={(country) => void formik.setFieldValue('country', country)}
            />
          )}
        </QueryBoundary>
        {currency !== initialValues.currency && (
          <Alert tone="warning" message="Prices aren’t converted. Check each service afterwards." />
        )}
      </ScreenLayout>
    </FormikProvider>
  )
}
