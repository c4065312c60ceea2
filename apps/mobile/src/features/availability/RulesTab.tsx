import { useState } from 'react'

import { useBusiness, useBusinessEdits } from '@/api/business'
import { ListCard, ListItem, SectionHeader, SelectSheet, Switch, Text } from '@/components'
import { formatCount } from '@/formatting/text'
import { formatDuration } from '@/formatting/time'

const FEE_PERCENTS = [0, 10, 20, 25, 30, 40, 50, 75, 100]

function formatHours(hourCount: number): string {
  if (hourCount === 0) return 'None'
  const isWholeDays = hourCount > 48 && hourCount % 24 === 0
  return isWholeDays ? formatCount(hourCount / 24, 'day') : formatCount(hourCount, 'hour')
}

function formatDays(dayCount: number): string {
  return dayCount % 365 === 0 ? formatCount(dayCount / 365, 'year') : formatCount(dayCount, 'day')
}

function formatFee(percent: number): string {
  return percent === 0 ? 'None' : `${percent}%`
}

export function RulesTab() {
  const { auto_confirm } = useBusiness()
  const { updateBusiness } = useBusinessEdits()

  return (
    <>
      <SectionHeader title="When clients can book" />
      <ListCard>
        <BookingRuleItem
          name="min_notice_h"
          title="Minimum notice"
          subtitle="No last-minute surprises"
          choices={[0, 1, 2, 4, 12, 24, 48, 72, 168, 336]}
          formatValue={formatHours}
        />
        <BookingRuleItem
          name="max_ahead_days"
          title="Furthest ahead"
          subtitle="How far your diary is open"
          choices={[7, 14, 30, 60, 90, 180, 365, 540, 730, 1095]}
          formatValue={formatDays}
        />
        <BookingRuleItem
          name="slot_interval_min"
          title="Start times every"
          subtitle="The gap between offered times"
          choices={[5, 10, 15, 20, 30, 45, 60, 90, 120]}
          formatValue={formatDuration}
        />
      </ListCard>

      <SectionHeader title="After they book" />
      <ListCard>
        <Switch
          label="Confirm automatically"
          subtitle="For set prices with no online deposit due. Other requests still wait."
          value={auto_confirm}
          onChange={(value) => updateBusiness({ auto_confirm: value }, 'Change booking rules')}
        />
        <BookingRuleItem
          name="change_cutoff_h"
          title="Cut-off for changes"
          subtitle="Until this long before, clients can move or cancel"
          choices={[0, 2, 12, 24, 48, 72, 168, 336, 720]}
          formatValue={formatHours}
        />
      </ListCard>

      <SectionHeader title="Suggested to you" />
      <ListCard>
        <BookingRuleItem
          name="late_cancellation_fee_percent"
          title="Late cancellation fee"
          subtitle="For cancelling after the cut-off"
          choices={FEE_PERCENTS}
          formatValue={formatFee}
        />
        <BookingRuleItem
          name="no_show_fee_percent"
          title="No-show fee"
          subtitle="A share of the booking’s price"
          choices={FEE_PERCENTS}
          formatValue={formatFee}
        />
        <BookingRuleItem
          name="rebook_interval_weeks"
          title="Rebook in"
          subtitle="When you book a client again"
          choices={[1, 2, 3, 4, 5, 6, 8, 10, 12]}
          formatValue={(weekCount) => formatCount(weekCount, 'week')}
        />
      </ListCard>
      <Text variant="small" color="textSecondary" className="text-center">
        Changes here save as you make them.
      </Text>
    </>
  )
}

type BookingRuleItemProps = {
  name:
    | 'min_notice_h'
    | 'max_ahead_days'
    | 'slot_interval_min'
    | 'change_cutoff_h'
    | 'late_cancellation_fee_percent'
    | 'no_show_fee_percent'
    | 'rebook_interval_weeks'
  title: string
  subtitle: string
  choices: number[]
  formatValue: (value: number) => string
}

function BookingRuleItem({ name, title, subtitle, choices, formatValue }: BookingRuleItemProps) {
  const currentValue = useBusiness()[name]
  const { updateBusiness } = useBusinessEdits()
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ListItem
        title={title}
        subtitle={subtitle}
        value={formatValue(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={title}
        options={choices.map((value) => ({ value, label: formatValue(value) }))}
        value={currentValue}
        onChange={(value) => updateBusiness({ [name]: value }, 'Change booking rules')}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
