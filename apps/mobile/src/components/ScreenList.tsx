import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes } from '@/theme'

import { Divider } from './Divider'
import { useRefreshControl } from './useRefreshControl'

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'onRefresh'> & {
  data: readonly Item[]
  /** Draws the rows as one card with dividers. */
  grouped?: boolean
  onRefresh?: () => unknown
}

/** The virtualised body of a `fixed` ScreenLayout. */
export function ScreenList<Item>({
  data,
  grouped = false,
  onRefresh,
  renderItem,
  ...props
}: Props<Item>) {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl(onRefresh)

  function renderGroupedItem(info: ListRenderItemInfo<Item>) {
    const isFirst = info.index === 0
    const isLast = info.index === data.length - 1
    return (
      <View
        className={`border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t-xl border-t' : ''} ${isLast ? 'rounded-b-xl border-b' : ''}`}
      >
        {!isFirst && <Divider />}
        {renderItem?.(info)}
      </View>
    )
  }

  return (
    <View className="-mx-5 flex-1">
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: sizes.gutter,
          paddingBottom: insets.bottom + 16,
        }}
        {...props}
        data={data}
        renderItem={grouped ? renderGroupedItem : renderItem}
        refreshControl={refreshControl}
      />
    </View>
  )
}
