import { Redirect, router } from 'expo-router'
import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { hasErrorCode } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import { Alert, Button, EmptyState, SectionHeader, useUnsavedChangesGuard } from '@/components'
import { getDeviceLocale } from '@/components/deviceLocale'
import { WeeklyHoursCard } from '@/features/availability/WeeklyHoursCard'
import {
  businessFormSchema,
  toBusinessBody,
  type BusinessFormValues,
} from '@/features/businessProfile/businessForm'
import { WorkTypesField } from '@/features/businessProfile/WorkTypesField'

import { StarterServiceList } from './StarterServiceList'
import { StepLayout } from './StepLayout'
import { useFinishSetup } from './useFinishSetup'
import { useRegions } from './useRegions'
import { useStarters } from './useStarters'

export function WorkStepScreen() {
  const { values } = useFormikContext<BusinessFormValues>()
  const currency = useRegions().currencies.find(({ code }) => code === values.currency)
  const moneyFormat = {
    locale: getDeviceLocale(),
    currency: values.currency,
    exponent: currency?.exponent ?? 0,
  }
  const starters = useStarters(values.work_types, moneyFormat)
  const finishing = useFinishSetup()
  const hasStarters = values.work_types.length > 0
  useUnsavedChangesGuard(starters.isEdited && !finishing.isPending)

  if (!businessFormSchema.safeParse(values).success) return <Redirect href="/setup" />

  function finishWithStarters() {
    const services = starters.services.filter(({ isIncluded }) => isIncluded)
    finishing.mutate({ business: toBusinessBody(values), services, windows: starters.windows })
  }

  function finishWithoutStarters() {
    finishing.mutate({ business: toBusinessBody(values), services: [], windows: [] })
  }

  const changeSlugAction = { label: 'Change it', onPress: () => router.dismissTo('/setup') }
  return (
    <StepLayout
      stepNumber={3}
      title="Your"
      titleItalic="work"
      footer={
        <>
          {finishing.error && (
            <Alert
              message={getErrorMessage(finishing.error)}
              action={hasErrorCode(finishing.error, 'slug_taken') ? changeSlugAction : undefined}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              variant="outline"
              label="Skip"
              accessibilityLabel="Skip services and hours"
              disabled={finishing.isPending}
              onPress={finishWithoutStarters}
            />
            <Button
              className="flex-1"
              label="Finish setup"
              loading={finishing.isPending}
              disabled={!hasStarters}
              onPress={finishWithStarters}
            />
          </View>
        </>
      }
    >
      <WorkTypesField />
      {hasStarters ? (
        <>
          <SectionHeader title="Starter services" detail="Keep, edit or drop" />
          <StarterServiceList
            services={starters.services}
            moneyFormat={moneyFormat}
            onChange={starters.updateService}
          />
          <SectionHeader title="Starter hours" detail="Tap a day to change it" />
          <WeeklyHoursCard windows={starters.windows} onChange={starters.replaceHours} />
        </>
      ) : (
        <EmptyState
          motif="palette"
          title="A head start"
          message="Pick one or more, and we’ll draft your menu and hours for you to edit."
        />
      )}
    </StepLayout>
  )
}
