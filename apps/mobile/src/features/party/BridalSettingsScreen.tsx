import { FormikProvider, useFormik } from 'formik'
import { z } from 'zod'

import { useBridalSettingsEdits, useBridalSettingsQuery } from '@/api/bridalSettings'
import type { BridalSettings } from '@/api/generated'
import {
  Button,
  createValidator,
  FormMoneyField,
  FormNumberField,
  FormSkeleton,
  FormTimeField,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  useToast,
  useUnsavedChangesGuard,
} from '@/components'
import { TimingFields } from '@/features/timeline/TimingFields'
import { useFormatters } from '@/formatting/useFormatters'
import { diffValues } from '@/offline/patches'

import { PartyServiceFields } from './PartyServiceFields'

const TITLE = 'Bridal parties'

/** An emptied field saves as 0. */
function createAmountSchema(maximum: number, message: string) {
  return z
    .number()
    .max(maximum, message)
    .nullable()
    .transform((amount) => amount ?? 0)
}

const feeSchema = createAmountSchema(10 ** 13, 'That is too large')
const amountsSchema = z.object({
  minimum_cents: feeSchema,
  early_start_fee_cents: feeSchema,
  extra_artist_fee_cents: feeSchema,
  deposit_percent: createAmountSchema(100, 'At most 100%'),
  balance_due_days: createAmountSchema(365, 'At most 365 days'),
})

export function BridalSettingsScreen() {
  const settingsQuery = useBridalSettingsQuery()
  if (settingsQuery.data) return <SettingsForm settings={settingsQuery.data} />

  return (
    <ScreenLayout navigation="back" navigationTitle={TITLE}>
      <QueryBoundary query={settingsQuery} skeleton={<FormSkeleton />}>
        {() => <FormSkeleton />}
      </QueryBoundary>
    </ScreenLayout>
  )
}

function SettingsForm({ settings }: { settings: BridalSettings }) {
  const { moneyFormat } = useFormatters()
  const showToast = useToast()
  const { updateBridalSettings } = useBridalSettingsEdits()
  const formik = useFormik({
    initialValues: settings,
    validate: createValidator(amountsSchema),
    onSubmit: saveSettings,
  })
  const { leaveScreen } = useUnsavedChangesGuard(formik.dirty)

  function saveSettings(values: BridalSettings) {
    const edited = { ...values, ...amountsSchema.parse(values) }
    updateBridalSettings(settings, diffValues(formik.initialValues, edited))
    showToast({ message: 'Saved' })
    leaveScreen()
  }

  return (
    <FormikProvider value={formik}>
      <ScreenLayout
        navigation="back"
        navigationTitle={TITLE}
        footer={<Button label="Save" onPress={() => void formik.submitForm()} />}
      >
        <SectionHeader title="Price per person" />
        <PartyServiceFields
          settings={formik.values}
          onChange={(patch) => void formik.setValues({ ...formik.values, ...patch })}
        />
        <FormMoneyField
          name="minimum_cents"
          label="Minimum"
          hint="A smaller party is topped up to this."
          moneyFormat={moneyFormat}
        />

        <SectionHeader title="Fees" />
        <FormMoneyField
          name="early_start_fee_cents"
          label="Early start"
          moneyFormat={moneyFormat}
        />
        <FormTimeField name="early_start_before_min" label="When you arrive before" />
        <FormMoneyField
          name="extra_artist_fee_cents"
          label="Each extra artist"
          moneyFormat={moneyFormat}
        />

        <SectionHeader title="Payment" />
        <FormNumberField name="deposit_percent" label="Deposit" suffix="%" />
        <FormNumberField name="balance_due_days" label="Balance due" suffix="days before" />

        <SectionHeader title="New timelines" />
        <TimingFields />
      </ScreenLayout>
    </FormikProvider>
  )
}
