import { View } from 'react-native'

import { Checkbox, IconButton, ListCard, useSheetState } from '@/components'
import { formatMoney, type MoneyFormat } from '@/formatting/money'
import { formatDuration } from '@/formatting/time'

import { StarterServiceSheet } from './StarterServiceSheet'
import type { StarterChoice } from './useStarters'

type Props = {
  services: StarterChoice[]
  moneyFormat: MoneyFormat
  onChange: (service: StarterChoice) => void
}

export function StarterServiceList({ services, moneyFormat, onChange }: Props) {
  const sheet = useSheetState<StarterChoice>()

  function describeService({ duration_min, price_cents }: StarterChoice): string {
    const priceText = price_cents === null ? 'By quote' : formatMoney(price_cents, moneyFormat)
    return `${priceText} · ${formatDuration(duration_min)}`
  }

  return (
    <>
      <ListCard>
        {services.map((service) => (
          <View key={service.key} className="-mr-2 flex-row items-center">
            <View className="flex-1">
              <Checkbox
                label={service.name}
                subtitle={describeService(service)}
                checked={service.isIncluded}
                onChange={(isIncluded) => onChange({ ...service, isIncluded })}
              />
            </View>
            <IconButton
              icon="create-outline"
              label={`Edit ${service.name}`}
              onPress={() => sheet.open(service)}
            />
          </View>
        ))}
      </ListCard>
      {sheet.subject && (
        <StarterServiceSheet
          key={sheet.key}
          service={sheet.subject}
          moneyFormat={moneyFormat}
          visible={sheet.visible}
          onSave={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
