import { useState } from 'react'
import { View } from 'react-native'

import { useAdapters } from '@/adapters'
import { useDownloadEarningsReport } from '@/api/earnings'
import { getErrorMessage } from '@/api/errorMessages'
import {
  Button,
  Chip,
  DateField,
  ListCard,
  ListItem,
  ScreenLayout,
  SectionHeader,
  useToast,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { getRange, listPresetRanges } from './dateRanges'

export function ReportScreen() {
  const today = useFormatters().getToday()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const { sharing } = useAdapters()
  const download = useDownloadEarningsReport()
  const [range, setRange] = useState(() => getRange(`${today.slice(0, 7)}-01`, 1))
  const { start_date, end_date } = range
  const isRangeReversed = end_date < start_date

  async function shareReport() {
    try {
      const content = await download.mutateAsync(range)
      const fileName = `earnings-${start_date}-to-${end_date}.csv`
      await sharing.shareFile({ fileName, mimeType: 'text/csv', content })
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) })
    }
  }

  return (
    <ScreenLayout
      navigation="back"
      title="Export earnings"
      footer={
        <Button
          icon="share-outline"
          label="Share CSV"
          disabled={!isOnline || isRangeReversed}
          loading={download.isPending}
          onPress={() => void shareReport()}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {listPresetRanges(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={preset.range.start_date === start_date && preset.range.end_date === end_date}
            onPress={() => setRange(preset.range)}
          />
        ))}
      </View>
      <DateField
        label="From"
        value={start_date}
        onChange={(date) => setRange({ start_date: date, end_date })}
      />
      <DateField
        label="To"
        value={end_date}
        error={isRangeReversed ? 'Choose a day on or after the first' : undefined}
        onChange={(date) => setRange({ start_date, end_date: date })}
      />
      <SectionHeader title="What’s in the file" />
      <ListCard>
        <ListItem
          icon="cash-outline"
          title="Payments"
          subtitle="Gross, tips, refunds, fees and net"
        />
        <ListItem
          icon="calculator-outline"
          title="Tax"
          subtitle="Each payment’s share of its invoice’s tax"
        />
        <ListItem
          icon="wallet-outline"
          title="Expenses"
          subtitle="Mileage, materials and the rest, at cost"
        />
      </ListCard>
    </ScreenLayout>
  )
}
