import { useFormikContext } from 'formik'
import { View } from 'react-native'

import { Button, FormSelect, FormStepper, ListCard, SectionHeader, Text } from '@/components'
import { calculateHourlyRate } from '@/features/productions/overtime'
import { formatDuration } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'

import type { RatesFormValues } from './ratesForm'
import { formatMultiplier } from './rateText'

const MAX_TIER_COUNT = 5
const MAX_AFTER_MIN = 12 * 60
const TIER_STEP_MIN = 30
// Each is an exact decimal number of hours, which an invoice line needs.
const STEP_OPTIONS = [6, 15, 30, 60].map((value) => ({ value, label: formatDuration(value) }))

export function OvertimeFields() {
  const { values, setFieldValue } = useFormikContext<RatesFormValues>()
  const tiers = values.overtime_tiers
  const lastTier = tiers.at(-1)

  function addTier() {
    const tier = lastTier
      ? { after_min: lastTier.after_min + 120, rate_percent: lastTier.rate_percent + 50 }
      : { after_min: 0, rate_percent: 150 }
    void setFieldValue('overtime_tiers', [...tiers, tier])
  }

  return (
    <>
      <SectionHeader title="Overtime" />
      {tiers.length === 0 && <Text color="textSecondary">Long days cost nothing extra.</Text>}
      {tiers.map((_, index) => (
        <TierCard key={index} index={index} />
      ))}
      <View className="flex-row flex-wrap gap-3">
        {lastTier && (
          <Button
            className="grow"
            variant="outline"
            size="small"
            label={tiers.length === 1 ? 'Remove overtime' : 'Remove last tier'}
            onPress={() => void setFieldValue('overtime_tiers', tiers.slice(0, -1))}
          />
        )}
        {tiers.length < MAX_TIER_COUNT && (
          <Button
            className="grow"
            variant="tonal"
            size="small"
            icon="add"
            label={lastTier ? 'Add a tier' : 'Add overtime'}
            onPress={addTier}
          />
        )}
      </View>
      {lastTier && (
        <FormSelect name="overtime_step_min" label="Round up to the next" options={STEP_OPTIONS} />
      )}
    </>
  )
}

function TierCard({ index }: { index: number }) {
  const format = useFormatters()
  const { day_rate_cents, day_min, overtime_tiers } = useFormikContext<RatesFormValues>().values
  const [previousTier, tier, nextTier] = [-1, 0, 1].map((offset) => overtime_tiers[index + offset])
  const hourlyCents =
    tier && day_rate_cents && calculateHourlyRate({ day_rate_cents, day_min }, tier.rate_percent)

  return (
    <ListCard>
      {previousTier && (
        <FormStepper
          name={`overtime_tiers.${index}.after_min`}
          label={`Tier ${index + 1} starts after`}
          subtitle="Of overtime"
          min={previousTier.after_min + TIER_STEP_MIN}
          max={nextTier ? nextTier.after_min - TIER_STEP_MIN : MAX_AFTER_MIN}
          step={TIER_STEP_MIN}
          formatValue={formatDuration}
        />
      )}
      <FormStepper
        name={`overtime_tiers.${index}.rate_percent`}
        label={`Tier ${index + 1} rate`}
        subtitle={
          hourlyCents ? `${format.formatMoney(hourlyCents)} an hour` : 'Of your hourly rate'
        }
        min={100}
        max={500}
        step={25}
        formatValue={(ratePercent) => formatMultiplier(ratePercent, format)}
      />
    </ListCard>
  )
}
