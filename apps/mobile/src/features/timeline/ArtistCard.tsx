import { View } from 'react-native'

import type { PartyMember } from '@/api/generated'
import { Badge, Button, Card, Divider, playImpactHaptic, Text } from '@/components'
import { AllergyAlert } from '@/features/bookings/AllergyAlert'
import { useFormatters } from '@/formatting/useFormatters'

import type { Appointment } from './progress'
import { abbreviateAllergies } from './timelineText'

type Props = {
  /** Null when there is only one artist. */
  artistName: string | null
  remaining: Appointment[]
  getAllergies: (member: PartyMember) => string
  onFinish: (member: PartyMember) => void
}

/** One artist's current and following timeline entries. */
export function ArtistCard({ artistName, remaining, getAllergies, onFinish }: Props) {
  const format = useFormatters()
  const [current, next] = remaining
  if (!current) return null
  const { member } = current

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="overline" color="primary" numberOfLines={1}>
            {artistName ? `Now with ${artistName}` : 'Now'}
          </Text>
          <Text variant="title2" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {[member.role, format.formatTimeRange(current.startAt, current.endAt)]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </View>
        <Button
          size="small"
          icon="checkmark"
          label="Done"
          accessibilityLabel={`${member.name} is done`}
          onPress={() => {
            playImpactHaptic()
            onFinish(member)
          }}
        />
      </View>
      <AllergyAlert allergies={getAllergies(member)} />
      {next && (
        <>
          <Divider />
          <View accessible className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="label" color="textSecondary" className="shrink">
              Next:{' '}
              <Text weight="semibold" color="text">
                {next.member.name}
              </Text>{' '}
              at {format.formatTime(next.startAt)}
            </Text>
            {getAllergies(next.member) !== '' && (
              <Badge
                tone="danger"
                icon="warning"
                label={abbreviateAllergies(getAllergies(next.member))}
              />
            )}
          </View>
        </>
      )}
    </Card>
  )
}
