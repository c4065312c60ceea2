export function getNextSort(rows: { sort: number }[]): number {
  return Math.max(-1, ...rows.map(({ sort }) => sort)) + 1
}
