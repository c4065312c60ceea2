import { Pressable, View } from 'react-native'

import type { MonthEarnings } from '@/api/generated'
import { playSelectionHaptic, Text } from '@/components'
import { formatDecimal, type MoneyFormat } from '@/formatting/money'
import { useFormatters } from '@/formatting/useFormatters'

const MAX_BAR_HEIGHT = 60
const MIN_BAR_HEIGHT = 3
const MAX_FONT_SCALE = 1.2

/** Writes 213178 cents as "2.1k". Hermes on iOS has no compact notation. */
function abbreviateAmount(cents: number, { exponent, locale }: MoneyFormat): string {
  const amount = Math.round(cents / 10 ** exponent)
  if (Math.abs(amount) < 1000) return String(amount)
  const [divisor, suffix] = Math.abs(amount) < 999_500 ? [1e3, 'k'] : [1e6, 'm']
  return (
    formatDecimal((amount / divisor).toFixed(Math.abs(amount) < 10 * divisor ? 1 : 0), locale) +
    suffix
  )
}

type Props = {
  months: MonthEarnings[]
  selectedDate: string
  onSelect: (startDate: string) => void
}

export function MonthChart({ months, selectedDate, onSelect }: Props) {
  const format = useFormatters()
  const maxCents = Math.max(1, ...months.map((month) => month.net_cents))

  return (
    <View className="-mx-1 flex-row">
      {months.map(({ start_date, net_cents }) => {
        const isSelected = start_date === selectedDate
        const labelProps = {
          variant: 'caption',
          color: isSelected ? 'primary' : 'textSecondary',
          weight: isSelected ? 'semibold' : 'regular',
          numberOfLines: 1,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        } as const
        return (
          <Pressable
            key={start_date}
            role="button"
            aria-label={`${format.formatDate(start_date, 'monthYear')}, ${format.formatMoney(net_cents)} net`}
            className="min-h-11 flex-1 items-center justify-end gap-1 px-1 active:opacity-70"
            onPress={() => {
              playSelectionHaptic()
              onSelect(start_date)
            }}
          >
            <Text {...labelProps}>{abbreviateAmount(net_cents, format.moneyFormat)}</Text>
            <View
              className={`self-stretch rounded-b-[3px] rounded-t-sm ${isSelected ? 'bg-primary' : 'bg-accentBorder'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (net_cents / maxCents) * MAX_BAR_HEIGHT) }}
            />
            <Text {...labelProps}>{format.formatDate(start_date, 'monthShort')}</Text>
          </Pressable>
        )
      })}
    </View>
  )
}
