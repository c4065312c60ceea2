import { View } from 'react-native'

import { useBusiness } from '@/api/business'
import type { ReminderPreview } from '@/api/generated'
import { Card, Text } from '@/components'

type Props = { preview: ReminderPreview }

/** Follows the layout of the server's mail. */
export function MailPreview({ preview }: Props) {
  const business = useBusiness()
  const brandBackground = { backgroundColor: preview.brand_color }
  const brandText = { color: preview.on_brand_color }

  return (
    <Card className="gap-3">
      <View>
        <Text variant="overline" color="textSecondary">
          Subject
        </Text>
        <Text weight="semibold">{preview.subject}</Text>
      </View>
      <View className="overflow-hidden rounded-lg border border-border">
        <View className="p-4" style={brandBackground}>
          <Text variant="title3" className="text-center" style={brandText}>
            {business.name}
          </Text>
        </View>
        <View className="gap-3 p-4">
          <Text variant="title2">{preview.heading}</Text>
          {preview.paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="label">
              {paragraph}
            </Text>
          ))}
          <View className="border-b border-border">
            {preview.details.map(({ label, value }) => (
              <View key={label} className="flex-row gap-3 border-t border-border py-2">
                <Text variant="small" color="textSecondary" className="w-[28%]">
                  {label}
                </Text>
                <Text variant="small" weight="semibold" className="flex-1">
                  {value}
                </Text>
              </View>
            ))}
          </View>
          {preview.link_label !== null && (
            <View className="self-center rounded-full px-6 py-2" style={brandBackground}>
              <Text variant="small" weight="semibold" style={brandText}>
                {preview.link_label}
              </Text>
            </View>
          )}
          <Text variant="caption" color="textSecondary">
            {preview.footnote}
          </Text>
        </View>
      </View>
    </Card>
  )
}
