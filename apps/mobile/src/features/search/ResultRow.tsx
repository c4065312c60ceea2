import { router } from 'expo-router'
import { Keyboard } from 'react-native'

import { useBusiness } from '@/api/business'
import type { SearchResult } from '@/api/generated'
import { Avatar, Badge, IconTile, ListItem } from '@/components'
import { STATUS_LABELS } from '@/features/bookings/bookingText'
import { formatPhone } from '@/formatting/phone'
import { useFormatters } from '@/formatting/useFormatters'

import { RESULT_TYPES } from './resultTypes'

/** The statuses that tell similar results apart; the usual ones get no badge. */
const BADGE_LABELS: Record<string, string> = {
  archived: 'Archived',
  requested: STATUS_LABELS.requested,
  cancelled: STATUS_LABELS.cancelled,
  no_show: STATUS_LABELS.no_show,
  signed: 'Signed',
}

type Props = { result: SearchResult }

export function ResultRow({ result }: Props) {
  const { country } = useBusiness()
  const format = useFormatters()
  const { icon, path } = RESULT_TYPES[result.type]
  const isClient = result.type === 'client'
  const badgeLabel = BADGE_LABELS[result.status ?? '']
  const subtitleParts = [
    result.dated_at && format.formatDate(result.dated_at, 'full'),
    isClient ? formatPhone(result.detail, country) : result.detail.replace(/\s*\n\s*/g, ', '),
  ]

  return (
    <ListItem
      title={result.title}
      subtitle={subtitleParts.filter((part) => part && part !== result.title).join(' · ')}
      leading={isClient ? <Avatar name={result.title} /> : <IconTile icon={icon} />}
      trailing={badgeLabel ? <Badge label={badgeLabel} /> : undefined}
      onPress={() => {
        Keyboard.dismiss()
        router.push(`${path}/${result.id}`)
      }}
    />
  )
}
