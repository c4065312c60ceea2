import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { ActionSheet } from './ActionSheet'
import { Card } from './Card'
import { Divider } from './Divider'
import { playImpactHaptic } from './haptics'
import { Icon } from './Icon'
import { ListItem } from './ListItem'
import { findDropIndex, getRowShift, moveItem, type Drag } from './reordering'

type Props<Item> = {
  items: readonly Item[]
  getKey: (item: Item) => string
  getLabel: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactNode
  onReorder: (items: Item[]) => void
  /** For a list without an upper bound: the rows drawn at first, and added by "Show more". */
  pageSize?: number
}

/** A card of rows. Dragging a row's handle moves it; tapping the handle offers the same moves. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  pageSize = Infinity,
}: Props<Item>) {
  const [rowCount, setRowCount] = useState(pageSize)
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({})
  const [drag, setDrag] = useState<Drag | null>(null)
  const [menuIndex, setMenuIndex] = useState<number | null>(null)
  const visibleItems = items.slice(0, rowCount)
  const rowHeights = visibleItems.map((item) => heightsByKey[getKey(item)] ?? 0)
  const lastIndex = items.length - 1
  const menuItem = menuIndex === null ? undefined : items[menuIndex]

  function moveRow(fromIndex: number, toIndex: number) {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex <= lastIndex) {
      onReorder(moveItem(items, fromIndex, toIndex))
    }
  }

  function listMoveActions(fromIndex: number) {
    const moves = [
      { label: 'Move to top', icon: 'arrow-up', toIndex: 0 },
      { label: 'Move up', icon: 'chevron-up', toIndex: Math.max(0, fromIndex - 1) },
      { label: 'Move down', icon: 'chevron-down', toIndex: Math.min(lastIndex, fromIndex + 1) },
      { label: 'Move to bottom', icon: 'arrow-down', toIndex: lastIndex },
    ] as const
    return moves.map(({ label, icon, toIndex }) => ({
      label,
      icon,
      disabled: toIndex === fromIndex,
      onPress: () => moveRow(fromIndex, toIndex),
    }))
  }

  return (
    <Card padded={false}>
      {visibleItems.map((item, index) => (
        <ReorderableRow
          key={getKey(item)}
          label={getLabel(item)}
          hasDivider={index > 0}
          isDragged={drag?.fromIndex === index}
          shift={drag ? getRowShift(rowHeights, drag, index) : 0}
          onMeasure={(height) =>
            setHeightsByKey((heights) => ({ ...heights, [getKey(item)]: height }))
          }
          onDrag={(offset) => {
            const toIndex = findDropIndex(rowHeights, index, offset)
            if (toIndex !== drag?.toIndex) setDrag({ fromIndex: index, toIndex })
          }}
          onDrop={(offset) => {
            setDrag(null)
            moveRow(index, findDropIndex(rowHeights, index, offset))
          }}
          onStep={(step) => moveRow(index, index + step)}
          onOpenMenu={() => setMenuIndex(index)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
      {items.length > rowCount && (
        <>
          <Divider className="mx-4" />
          <ListItem
            dense
            title="Show more"
            titleColor="primary"
            showChevron={false}
            onPress={() => setRowCount(rowCount + pageSize)}
          />
        </>
      )}
      <ActionSheet
        visible={menuIndex !== null}
        onClose={() => setMenuIndex(null)}
        title={menuItem && getLabel(menuItem)}
        actions={listMoveActions(menuIndex ?? 0)}
      />
    </Card>
  )
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
]

type RowProps = {
  label: string
  hasDivider: boolean
  isDragged: boolean
  shift: number
  onMeasure: (height: number) => void
  onDrag: (offset: number) => void
  onDrop: (offset: number) => void
  onStep: (step: 1 | -1) => void
  onOpenMenu: () => void
  children: ReactNode
}

function ReorderableRow({
  label,
  hasDivider,
  isDragged,
  shift,
  onMeasure,
  onDrag,
  onDrop,
  onStep,
  onOpenMenu,
  children,
}: RowProps) {
  const dragOffset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + shift }],
  }))

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(playImpactHaptic)
    .onUpdate(({ translationY }) => {
      dragOffset.set(translationY)
      onDrag(translationY)
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragOffset.set(0)
      onDrop(isCompleted ? translationY : 0)
    })
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onOpenMenu)

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[{ zIndex: isDragged ? 1 : 0 }, animatedStyle]}
    >
      {hasDivider && <Divider className="mx-4" />}
      <View className={`flex-row pr-4 ${isDragged ? 'bg-primarySoft' : 'bg-surface'}`}>
        <GestureDetector gesture={Gesture.Exclusive(panGesture, tapGesture)}>
          <View
            accessible
            collapsable={false}
            role="button"
            aria-label={`Reorder ${label}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'activate') onOpenMenu()
              else onStep(actionName === 'moveUp' ? -1 : 1)
            }}
            className="min-h-11 w-12 items-center justify-center"
          >
            <Icon name="reorder-two-outline" size={22} color="textSecondary" />
          </View>
        </GestureDetector>
        <View className="flex-1 justify-center">{children}</View>
      </View>
    </Animated.View>
  )
}
