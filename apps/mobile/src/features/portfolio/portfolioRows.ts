import type { PortfolioItem } from '@/api/generated'

const COLUMN_COUNT = 3

export type PortfolioRow = { key: string } & (
  { type: 'pair'; item: PortfolioItem } | { type: 'looks'; items: PortfolioItem[] }
)

/** Keeps the order of `items`: a pair fills a row, and consecutive looks share one. */
export function buildPortfolioRows(items: PortfolioItem[]): PortfolioRow[] {
  const rows: PortfolioRow[] = []
  for (const item of items) {
    const lastRow = rows.at(-1)
    if (item.pair_photo) rows.push({ key: item.id, type: 'pair', item })
    else if (lastRow?.type === 'looks' && lastRow.items.length < COLUMN_COUNT)
      lastRow.items.push(item)
    else rows.push({ key: item.id, type: 'looks', items: [item] })
  }
  return rows
}
