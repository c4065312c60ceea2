import { View } from 'react-native'

import { Text } from './Text'

const VARIANTS = {
  regular: {
    className: 'py-1',
    label: { variant: 'label' },
    value: { variant: 'label', weight: 'medium' },
  },
  muted: {
    className: 'py-0.5',
    label: { variant: 'label', color: 'textSecondary' },
    value: { variant: 'label', weight: 'medium' },
  },
  strong: {
    className: 'py-0.5',
    label: { variant: 'bodyStrong' },
    value: { variant: 'bodyStrong' },
  },
  total: {
    className: 'pt-1',
    label: { variant: 'small', color: 'textSecondary' },
    value: { variant: 'title3' },
  },
  // Extends over the padding of its Card, of which it must be the last child. A wide amount wraps
  // under the label.
  balance: {
    className: '-mx-4 -mb-4 mt-3 flex-wrap bg-accentSoft p-4',
    label: { variant: 'bodyStrong' },
    value: { variant: 'title1', color: 'primary' },
  },
} as const

type Props = { label: string; value: string; detail?: string; variant?: keyof typeof VARIANTS }

export function SummaryRow({ label, value, detail, variant = 'regular' }: Props) {
  const styles = VARIANTS[variant]
  const isBalance = variant === 'balance'

  return (
    <View accessible className={`flex-row items-center gap-x-3 ${styles.className}`}>
      <View className={`flex-row flex-wrap items-center gap-x-3 ${isBalance ? 'grow' : 'flex-1'}`}>
        <Text {...styles.label} className={`shrink ${detail ? 'min-w-[88px]' : ''}`}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="textSecondary" className="shrink">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text {...styles.value} className={`text-right ${isBalance ? 'ml-auto' : 'max-w-[65%]'}`}>
        {value}
      </Text>
    </View>
  )
}
