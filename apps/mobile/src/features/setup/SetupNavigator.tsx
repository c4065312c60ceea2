import { getCalendars, getLocales } from 'expo-localization'
import { router, Stack } from 'expo-router'
import { FormikProvider, useFormik } from 'formik'

import type { Regions } from '@/api/generated'
import { useRegionsQuery } from '@/api/regions'
import { createValidator, FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'
import { businessFormSchema } from '@/features/businessProfile/businessForm'

import { buildSetupDefaults } from './setupDefaults'
import { RegionsContext } from './useRegions'

export function SetupNavigator() {
  const regionsQuery = useRegionsQuery()
  if (regionsQuery.data) return <SetupForm regions={regionsQuery.data} />

  return (
    <ScreenLayout title="Welcome to" titleItalic="Brushbook">
      <QueryBoundary query={regionsQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </ScreenLayout>
  )
}

/** The steps share one form. Every field that can be invalid is on the first, which submits it. */
function SetupForm({ regions }: { regions: Regions }) {
  const formik = useFormik({
    initialValues: buildSetupDefaults(regions, {
      countryCode: getLocales()[0].regionCode,
      timeZone: getCalendars()[0].timeZone,
    }),
    validate: createValidator(businessFormSchema),
    onSubmit(_values, { setSubmitting }) {
      setSubmitting(false)
      router.navigate('/setup/brand')
    },
  })

  return (
    <RegionsContext value={regions}>
      <FormikProvider value={formik}>
        <Stack screenOptions={{ headerShown: false }} />
      </FormikProvider>
    </RegionsContext>
  )
}
