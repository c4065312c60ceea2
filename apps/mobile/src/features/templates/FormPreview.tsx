import { View } from 'react-native'

import type { FormField } from '@/api/generated'
import { Card, Icon, Text, type IconName } from '@/components'

type Props = { fields: FormField[] }

/** The questions as the client's page lays them out. Nothing in it can be filled in. */
export function FormPreview({ fields }: Props) {
  return (
    <Card className="gap-5">
      {fields.map((field) => (
        <FieldPreview key={field.id} field={field} />
      ))}
    </Card>
  )
}

function FieldPreview({ field }: { field: FormField }) {
  const { type, label, required, options, multiple } = field
  if (type === 'checkbox') return <OptionPreview icon="square-outline" label={label} />

  return (
    <View className="gap-2">
      <Text variant="small" weight="semibold">
        {label}
        {!required && (
          <Text weight="regular" color="textSecondary">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {type === 'choice' ? (
        options.map((option) => (
          <OptionPreview
            key={option}
            icon={multiple ? 'square-outline' : 'ellipse-outline'}
            label={option}
          />
        ))
      ) : (
        <View className="h-11 items-end justify-center rounded-md border border-border bg-background px-3">
          {type === 'date' && <Icon name="calendar-outline" size={18} color="textSecondary" />}
        </View>
      )}
    </View>
  )
}

function OptionPreview({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={20} color="borderStrong" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
    </View>
  )
}
