import { View } from 'react-native'

import type { Export } from '@/api/generated'
import { Alert, Card, IconTile, ProgressBar, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

function formatFileSize(byteCount: number, locale: string): string {
  const formatNumber = (value: number) => value.toLocaleString(locale, { maximumFractionDigits: 1 })
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9)} GB`
  return `${formatNumber(Math.max(0.1, byteCount / 1e6))} MB`
}

type Props = { dataExport: Export }

export function ExportStatusCard({ dataExport }: Props) {
  const format = useFormatters()
  const { status, progress_percent, byte_count, created_at, expires_at } = dataExport

  if (status === 'failed') {
    return <Alert title="The export didn’t finish." message="Your data is safe. Try again." />
  }
  if (status === 'pending') {
    return (
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text variant="title3" className="flex-1">
            Packing your data
          </Text>
          <Text variant="title2" color="primary">
            {progress_percent}%
          </Text>
        </View>
        <ProgressBar label="Export progress" progress={progress_percent / 100} />
        <Text variant="small" color="textSecondary">
          You can leave this screen. It will be here when you come back.
        </Text>
      </Card>
    )
  }
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile round icon="checkmark" tone="success" size={48} />
      <View className="flex-1">
        <Text variant="title3" aria-live="polite">
          Your export is ready
        </Text>
        <Text variant="small" color="textSecondary">
          {formatFileSize(byte_count ?? 0, format.locale)} · {format.formatDateTime(created_at)}
        </Text>
        <Text variant="small" color="textSecondary">
          Kept until {format.formatDate(expires_at)}
        </Text>
      </View>
    </Card>
  )
}
