import { Pressable, View } from 'react-native'

import type { Client } from '@/api/generated'
import { Card, Icon, Metric, Text } from '@/components'
import { ClientMoneyFigures } from '@/features/documents/ClientMoneyFigures'

import { describeSkin } from '../clientText'
import type { ProfileTab } from './profileTabs'
import { useClientHistoryQuery } from './useClientHistoryQuery'

const UNKNOWN_VALUE = '–'

type Props = { client: Client; onOpenTab: (tab: ProfileTab) => void }

export function ClientFigures({ client, onOpenTab }: Props) {
  const historyQuery = useClientHistoryQuery(client.id)
  const history = historyQuery.isComplete ? historyQuery.data : undefined

  return (
    <Card padded={false} className="px-4">
      <View className="flex-row py-3">
        <Metric label="Visits" value={String(history?.visitCount ?? UNKNOWN_VALUE)} />
        <ClientMoneyFigures clientId={client.id} />
      </View>
      {!client.is_company && (
        <SummaryLink
          label="Skin"
          text={describeSkin(client) || 'Not recorded yet'}
          onPress={() => onOpenTab('skin')}
        />
      )}
      {client.products_used.length > 0 && (
        <SummaryLink
          label="Products"
          text={client.products_used.join(' · ')}
          onPress={() => onOpenTab('skin')}
        />
      )}
      <SummaryLink
        label="No-shows"
        text={history?.noShowCount === 0 ? 'None' : String(history?.noShowCount ?? UNKNOWN_VALUE)}
        onPress={() => onOpenTab('history')}
      />
    </Card>
  )
}

type SummaryLinkProps = { label: string; text: string; onPress: () => void }

function SummaryLink({ label, text, onPress }: SummaryLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 border-t border-border py-2 active:opacity-60"
    >
      <Text variant="small" color="textSecondary" numberOfLines={2} className="flex-1">
        <Text weight="semibold" color="text">
          {label}
        </Text>
        {'  '}
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Pressable>
  )
}
