import { colors } from './tokens'

/** The colours offered for an artist's own pages, mail and invoices. */
export const BRAND_COLORS = [
  { label: 'Bordeaux', color: colors.primary },
  { label: 'Rose', color: '#A84A62' },
  { label: 'Terracotta', color: '#A5502F' },
  { label: 'Forest', color: '#2F4A3C' },
  { label: 'Midnight', color: '#232F4B' },
  { label: 'Plum', color: '#54305F' },
  { label: 'Ink', color: '#1F1B1C' },
] as const
