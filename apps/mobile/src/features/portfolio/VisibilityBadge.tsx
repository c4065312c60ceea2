import { Pressable, View } from 'react-native'

import type { PortfolioItem } from '@/api/generated'
import { getItemName, usePortfolioEdits } from '@/api/portfolio'
import { Badge, Icon, useToast } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { usePublishItem } from './usePublishItem'
import { getVisibility, VISIBILITY_APPEARANCES } from './visibility'

type Props = { item: PortfolioItem; variant: 'icon' | 'label' }

/** Shows whether an item is public, and switches that when pressed. */
export function VisibilityBadge({ item, variant }: Props) {
  const { updateItem } = usePortfolioEdits()
  const { publishItem, isPublishing } = usePublishItem()
  const showToast = useToast()
  const appearance = VISIBILITY_APPEARANCES[getVisibility(item, useFormatters().getToday())]
  const name = getItemName(item)
  const unpublish = () => updateItem(item, { public: false })

  async function toggleVisibility() {
    if (item.public) {
      unpublish()
      showToast({ message: `${name} is now private` })
    } else if (await publishItem(item.id)) {
      showToast({ message: `${name} is published`, action: { label: 'Undo', onPress: unpublish } })
    }
  }

  return (
    <Pressable
      role="switch"
      aria-label={`Show ${name} on my page`}
      aria-checked={item.public}
      disabled={isPublishing}
      onPress={() => void toggleVisibility()}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-70 ${isPublishing ? 'opacity-50' : ''}`}
    >
      {variant === 'label' ? (
        <Badge {...appearance} />
      ) : (
        <View
          className={`h-7 w-7 items-center justify-center rounded-full ${item.public ? 'bg-surface' : 'bg-text'}`}
        >
          <Icon name={appearance.icon} size={14} color={item.public ? 'primary' : 'onPrimary'} />
        </View>
      )}
    </Pressable>
  )
}
