import { View } from 'react-native'

import type { Section, Span } from '@/api/generated'
import { Card, Text } from '@/components'

type Props = { sections: Section[] }

/** A contract as the client's page lays it out. */
export function ContractText({ sections }: Props) {
  return (
    <Card className="gap-4">
      {sections.map(({ number, heading, spans }, index) => (
        <View key={index} className="flex-row gap-3">
          {heading !== '' && (
            <Text variant="title3" color="primary" className="-mt-0.5 min-w-4">
              {number}
            </Text>
          )}
          <View className="flex-1 gap-0.5">
            {heading !== '' && (
              <Text role="heading" variant="bodyStrong">
                {heading}
              </Text>
            )}
            <Text variant="label" color="textSecondary" selectable>
              {spans.map((span, spanIndex) => (
                <SpanText key={spanIndex} span={span} />
              ))}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  )
}

function SpanText({ span: { text, kind } }: { span: Span }) {
  if (kind === 'text') return text
  return (
    <Text weight="semibold" color={kind === 'value' ? 'text' : 'danger'}>
      {text}
    </Text>
  )
}
