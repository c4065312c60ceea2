import { describeLocation, describeStatus, describeWork } from '@/features/bookings/bookingText'
import type { Formatters } from '@/formatting/useFormatters'
import type { ColorName } from '@/theme'

import type { DayEntry } from './dayLayout'

export type EntryPalette = {
  className: string
  overline: ColorName
  title: ColorName
  detail: ColorName
  warning: ColorName
}

function createLightPalette(
  className: string,
  overline: ColorName,
  title: ColorName = 'text',
): EntryPalette {
  return { className, overline, title, detail: 'textSecondary', warning: 'danger' }
}

const PALETTES = {
  conflict: createLightPalette('border-danger bg-dangerSoft', 'danger', 'danger'),
  hold: createLightPalette('border-dashed border-info bg-infoSoft', 'info'),
  request: createLightPalette('border-dashed border-warning bg-surface', 'warning'),
  past: createLightPalette('border-border bg-surfaceMuted', 'textSecondary'),
  single: createLightPalette('border-accentBorder bg-accentSoft', 'primary'),
  group: {
    className: 'border-primary bg-primary',
    overline: 'accent',
    title: 'onPrimary',
    detail: 'onPrimaryMuted',
    warning: 'onPrimary',
  },
} satisfies Record<string, EntryPalette>

export function getEntryPalette({ booking, hasConflict }: DayEntry): EntryPalette {
  if (hasConflict) return PALETTES.conflict
  if (booking.status === 'requested') return booking.hold_rank ? PALETTES.hold : PALETTES.request
  if (booking.status === 'completed' || booking.status === 'no_show') return PALETTES.past
  return booking.kind === 'single' ? PALETTES.single : PALETTES.group
}

export function describeEntry({ booking, hasConflict, hasAllergy }: DayEntry, format: Formatters) {
  const timeRange = format.formatTimeRange(booking.start_at, booking.end_at)
  const summary = describeWork(booking)
  const note = booking.status === 'confirmed' ? null : describeStatus(booking)
  const labelParts = [
    booking.client.name,
    timeRange,
    summary,
    note,
    hasConflict && 'Conflict',
    hasAllergy && 'Allergy',
  ]
  return {
    timeRange,
    summary,
    note,
    location: describeLocation(booking),
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  }
}
