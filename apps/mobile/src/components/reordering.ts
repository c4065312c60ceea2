export type Drag = { fromIndex: number; toIndex: number }

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items]
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1))
  return reorderedItems
}

/** A dragged row passes a neighbour once `offset` covers half of that neighbour's height. */
export function findDropIndex(rowHeights: number[], fromIndex: number, offset: number): number {
  const direction = offset < 0 ? -1 : 1
  let remainingDistance = Math.abs(offset)
  let index = fromIndex
  for (;;) {
    const neighbourHeight = rowHeights[index + direction]
    if (neighbourHeight === undefined || remainingDistance <= neighbourHeight / 2) return index
    remainingDistance -= neighbourHeight
    index += direction
  }
}

/** Returns how far the row at `index` moves to make room for the dragged row. */
export function getRowShift(
  rowHeights: number[],
  { fromIndex, toIndex }: Drag,
  index: number,
): number {
  const draggedHeight = rowHeights[fromIndex] ?? 0
  if (index > fromIndex && index <= toIndex) return -draggedHeight
  if (index < fromIndex && index >= toIndex) return draggedHeight
  return 0
}
