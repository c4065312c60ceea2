import { router } from 'expo-router'

import type { TravelZone } from '@/api/generated'
import { useServicesQuery } from '@/api/services'
import { useTravelZonesQuery } from '@/api/travelZones'
import {
  EmptyState,
  IconButton,
  ListCard,
  ListItem,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Text,
  useSheetState,
} from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { describeFee, describeTrip, OFFERED_AT_LABELS } from './travelText'
import { TravelZoneSheet } from './TravelZoneSheet'

export function TravelZonesScreen() {
  const zonesQuery = useTravelZonesQuery()
  const sheet = useSheetState<TravelZone | null>()
  const addZone = () => sheet.open(null)

  return (
    <ScreenLayout
      title="Travel zones"
      navigation="back"
      actions={<IconButton variant="accent" icon="add" label="New zone" onPress={addZone} />}
      onRefresh={zonesQuery.refetch}
    >
      <QueryBoundary query={zonesQuery}>
        {(zones) =>
          zones.length === 0 ? (
            <EmptyState
              motif="calendar"
              title="Do you go to your clients?"
              message="Add the areas you cover. Clients see the fee, and only the times that leave room for your trip."
              action={{ label: 'Add a zone', icon: 'add', onPress: addZone }}
            />
          ) : (
            <>
              <ZoneList zones={zones} onSelect={sheet.open} />
              <ServiceLocations />
            </>
          )
        }
      </QueryBoundary>
      <TravelZoneSheet
        key={sheet.key}
        zone={sheet.subject ?? null}
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </ScreenLayout>
  )
}

type ZoneListProps = { zones: TravelZone[]; onSelect: (zone: TravelZone) => void }

function ZoneList({ zones, onSelect }: ZoneListProps) {
  const format = useFormatters()

  return (
    <>
      <ListCard>
        {zones.map((zone) => (
          <ListItem
            key={zone.id}
            title={zone.name}
            subtitle={[describeTrip(zone), zone.description].filter(Boolean).join('\n')}
            value={describeFee(zone, format)}
            onPress={() => onSelect(zone)}
          />
        ))}
      </ListCard>
      <Text variant="small" color="textSecondary" className="text-center">
        The trip there and back stays free in your calendar.
      </Text>
    </>
  )
}

function ServiceLocations() {
  const services = (useServicesQuery().data ?? []).filter(({ visible }) => visible)
  if (services.length === 0) return null

  return (
    <>
      <SectionHeader title="Where services are offered" />
      <ListCard>
        {services.map(({ id, name, offered_at }) => (
          <ListItem
            key={id}
            title={name}
            subtitle={OFFERED_AT_LABELS[offered_at]}
            onPress={() => router.push(`/services/${id}`)}
          />
        ))}
      </ListCard>
    </>
  )
}
