import { useAvailabilityWindowsQuery } from '@/api/availabilityWindows'
import { useServicesQuery } from '@/api/services'
import { formatCount } from '@/formatting/text'

import { StudioRow } from './StudioRow'

export function ServicesRow() {
  const services = useServicesQuery().data ?? []
  const visibleCount = services.filter((service) => service.visible).length

  return (
    <StudioRow
      icon="brush-outline"
      title="Services"
      subtitle={
        services.length > 0
          ? `${formatCount(services.length, 'service')} · ${visibleCount} on your page`
          : 'What you offer, and its prices'
      }
      href="/services"
    />
  )
}

export function AvailabilityRow() {
  const windows = useAvailabilityWindowsQuery().data ?? []
  const openDayCount = new Set(windows.map((window) => window.weekday)).size

  return (
    <StudioRow
      icon="time-outline"
      title="Availability & policies"
      subtitle={
        openDayCount > 0
          ? `Open ${formatCount(openDayCount, 'day')} a week`
          : 'Hours, time off and booking rules'
      }
      href="/availability"
    />
  )
}
