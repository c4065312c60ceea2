import { View } from 'react-native'

import type { PlanSummary, Usage } from '@/api/generated'
import { Card, ProgressBar, Text } from '@/components'

type Props = { summary: PlanSummary }

export function UsageCard({ summary }: Props) {
  const isLimited = summary.plan === 'free'

  return (
    <Card className="gap-4">
      <UsageRow label="Clients" usage={summary.clients} isLimited={isLimited} />
      <UsageRow label="Portfolio items" usage={summary.portfolio_items} isLimited={isLimited} />
    </Card>
  )
}

type RowProps = { label: string; usage: Usage; isLimited: boolean }

function UsageRow({ label, usage: { count, free_limit }, isLimited }: RowProps) {
  const isFull = isLimited && count >= free_limit

  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text className="shrink">{label}</Text>
        <Text variant="bodyStrong" color={isFull ? 'danger' : 'text'}>
          {isLimited ? `${count.toLocaleString()} of ${free_limit}` : count.toLocaleString()}
        </Text>
      </View>
      {isLimited && (
        <ProgressBar
          label={`${label} used`}
          progress={Math.min(1, count / free_limit)}
          color={isFull ? 'danger' : 'primary'}
        />
      )}
    </View>
  )
}
