import { useState, type ReactElement } from 'react'

import { ListCard } from './ListCard'
import { ListItem } from './ListItem'

const ADDED_ROW_COUNT = 10

type Props<Item> = {
  items: readonly Item[]
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactElement
  initialRowCount: number
  /** The title of the last row, which shows more rows. */
  moreLabel: string
  testID?: string
}

/** A ListCard for a list that has no upper bound but shares its screen, so cannot be virtualised. */
export function PagedListCard<Item>({
  items,
  renderItem,
  initialRowCount,
  moreLabel,
  testID,
}: Props<Item>) {
  const [rowCount, setRowCount] = useState(initialRowCount)

  return (
    <ListCard testID={testID}>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <ListItem
          dense
          title={moreLabel}
          titleColor="primary"
          showChevron={false}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </ListCard>
  )
}
