import { Pressable, View } from 'react-native'

import type { PartyMember } from '@/api/generated'
import { Avatar, Badge, HatchedBlock, Icon, Text, useTextScale } from '@/components'
import { useClientAvatar } from '@/features/photos/useClientAvatar'

import { abbreviateAllergies } from './timelineText'

const BLOCK_GAP = 4
// The block heights that fit each detail, at a text scale of 1.
const SECOND_LINE_MIN_HEIGHT = 40
const ROLE_MIN_HEIGHT = 76
const BADGE_MIN_HEIGHT = 120
const PORTRAIT_MIN_HEIGHT = 160

type BlockProps = { height: number; timeText: string; onPress?: () => void }
type PersonProps = BlockProps & {
  member: PartyMember
  allergies: string
  isLead?: boolean
  clientId: string | null
}

export function PersonBlock({
  member,
  clientId,
  allergies,
  isLead,
  height,
  timeText,
  onPress,
}: PersonProps) {
  const { name, role } = member
  const unscaledHeight = height / useTextScale()
  const hasRoomForRole = unscaledHeight >= ROLE_MIN_HEIGHT
  const hasRoomForBadge = unscaledHeight >= BADGE_MIN_HEIGHT

  return (
    <Pressable
      role="button"
      aria-label={[name, role, timeText, allergies && `Allergy: ${allergies}`]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className={`overflow-hidden rounded-lg border px-2.5 active:opacity-70 ${hasRoomForBadge ? 'pt-2.5' : 'justify-center'} ${isLead ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      style={{ height: height - BLOCK_GAP, marginBottom: BLOCK_GAP }}
    >
      {isLead && clientId && unscaledHeight >= PORTRAIT_MIN_HEIGHT && (
        <Portrait name={name} clientId={clientId} />
      )}
      <View className="flex-row items-center gap-1">
        <Text
          variant={isLead && hasRoomForBadge ? 'title3' : 'label'}
          weight={isLead && hasRoomForBadge ? undefined : 'semibold'}
          color={isLead ? 'onPrimary' : 'text'}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
        {allergies !== '' && !hasRoomForBadge && (
          <Icon name="warning" size={14} color={isLead ? 'accent' : 'danger'} />
        )}
      </View>
      {role !== '' && hasRoomForRole && (
        <Text
          variant="caption"
          color={isLead ? 'onPrimaryMuted' : 'textSecondary'}
          numberOfLines={1}
        >
          {role}
        </Text>
      )}
      <Text
        variant="caption"
        weight="semibold"
        color={isLead ? 'accent' : 'primary'}
        numberOfLines={1}
        className="mt-0.5"
      >
        {timeText}
      </Text>
      {allergies !== '' && hasRoomForBadge && (
        <Badge
          tone="danger"
          icon="warning"
          label={abbreviateAllergies(allergies)}
          className="mt-2 self-start"
        />
      )}
    </Pressable>
  )
}

function Portrait({ name, clientId }: { name: string; clientId: string }) {
  const source = useClientAvatar(clientId)
  return (
    source && (
      <View className="mb-1 self-start">
        <Avatar name={name} source={source} size={36} />
      </View>
    )
  )
}

export function PauseBlock({ label, height, timeText, onPress }: BlockProps & { label: string }) {
  const unscaledHeight = height / useTextScale()

  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="active:opacity-70"
    >
      <HatchedBlock
        className={`rounded-md px-2.5 ${unscaledHeight >= BADGE_MIN_HEIGHT ? 'pt-2.5' : 'justify-center'}`}
        style={{ height: height - BLOCK_GAP, marginBottom: BLOCK_GAP }}
      >
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={unscaledHeight >= SECOND_LINE_MIN_HEIGHT ? 2 : 1}
        >
          {label} · {timeText}
        </Text>
      </HatchedBlock>
    </Pressable>
  )
}
