import type { PortfolioItem } from '@/api/generated'

export type Visibility = 'public' | 'embargoed' | 'private'

export const VISIBILITY_APPEARANCES = {
  public: { label: 'Public', icon: 'eye', tone: 'brand' },
  embargoed: { label: 'Embargoed', icon: 'time', tone: 'warning' },
  private: { label: 'Private', icon: 'lock-closed', tone: 'neutral' },
} as const

export function getVisibility(item: PortfolioItem, today: string): Visibility {
  if (!item.public) return 'private'
  return item.embargo_date !== null && item.embargo_date > today ? 'embargoed' : 'public'
}
