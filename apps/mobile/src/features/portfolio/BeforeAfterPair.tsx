import { View } from 'react-native'

import type { Photo } from '@/api/generated'
import { Text } from '@/components'
import { MediaImage } from '@/features/photos/MediaImage'

type SideLabelProps = { label: string; className?: string }

export function SideLabel({ label, className = 'left-2' }: SideLabelProps) {
  return (
    <View
      className={`pointer-events-none absolute bottom-2 min-h-6 justify-center rounded-full bg-surface px-2.5 ${className}`}
    >
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
    </View>
  )
}

type Props = { before: Photo; after: Photo }

export function BeforeAfterPair({ before, after }: Props) {
  return (
    <View className="flex-row gap-0.5">
      {Object.entries({ Before: before, After: after }).map(([label, photo]) => (
        <View key={label} className="aspect-square flex-1 bg-surfaceMuted">
          <MediaImage mediaId={photo.media_id} rendition="medium" />
          <SideLabel label={label} />
        </View>
      ))}
    </View>
  )
}
