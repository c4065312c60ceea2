import { useListQuery } from '@/offline/queries'
import { useRecordEdits } from '@/offline/useRecordEdits'

import {
  listTravelZones,
  type TravelZone,
  type TravelZoneCreate,
  type TravelZoneUpdate,
} from './generated'
import { createRecordFields, omitUndefined } from './records'

/** A new zone with the server's defaults. */
export function buildTravelZone(values: TravelZoneCreate): TravelZone {
  return {
    description: '',
    fee_cents: 0,
    travel_min: 30,
    ...omitUndefined(values),
    ...createRecordFields(values.id),
  }
}

/** Nearest first. */
export function useTravelZonesQuery() {
  return useListQuery({
    resourceType: 'travel_zones',
    fetchPage: (page) => listTravelZones({ query: page }),
    compare: (left, right) => left.travel_min - right.travel_min,
  })
}

export function useTravelZoneEdits() {
  const edits = useRecordEdits<TravelZone, TravelZoneCreate, TravelZoneUpdate>(
    'travel_zones',
    '/travel-zones',
  )
  return {
    createTravelZone(values: TravelZoneCreate) {
      edits.create({ body: values, record: buildTravelZone(values), label: `Add ${values.name}` })
    },
    updateTravelZone(zone: TravelZone, patch: TravelZoneUpdate) {
      edits.update({ id: zone.id, baseRecord: zone, patch, label: `Edit ${zone.name}` })
    },
    deleteTravelZone(zone: TravelZone) {
      edits.remove({ id: zone.id, label: `Delete ${zone.name}` })
    },
  }
}
