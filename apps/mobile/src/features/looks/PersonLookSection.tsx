import { View } from 'react-native'

import type { Booking, Look } from '@/api/generated'
import { useClientLooksQuery, useLookEdits } from '@/api/looks'
import {
  Alert,
  Button,
  CardSkeleton,
  ListCard,
  ListItem,
  SectionHeader,
  useToast,
} from '@/components'

import { FaceThumbnail } from './chart/FaceThumbnail'
import { copyFormValues, toLookBody } from './editor/lookFormValues'
import { LookCard } from './LookCard'
import { openLook, openNewLook } from './lookNavigation'
import { listClientIds, selectPersonLooks, type Person } from './people'
import { ProductWarnings } from './ProductWarnings'

type Props = {
  booking: Booking
  person: Person
  /** Shows nothing for a person who has no look, now or earlier. */
  isOptional?: boolean
}

/** One person's look at a booking or, until there is one, the look to repeat. */
export function PersonLookSection({ booking, person, isOptional = false }: Props) {
  const looksQuery = useClientLooksQuery(listClientIds(booking))
  const { look, previousLook } = selectPersonLooks(looksQuery.data ?? [], booking, person)
  const shownLook = look ?? previousLook
  if (!shownLook && isOptional) return null

  const isSameProject =
    booking.project_id !== null && previousLook?.project_id === booking.project_id
  const previousTitle = isSameProject && booking.kind !== 'production' ? 'The trial' : 'Last time'

  return (
    <>
      <SectionHeader title={look || !previousLook ? 'Look' : previousTitle} />
      {shownLook && (
        <>
          <ProductWarnings booking={booking} person={person} products={shownLook.products} />
          <LookCard look={shownLook} />
        </>
      )}
      {!look && previousLook && (
        <RepeatButtons booking={booking} person={person} source={previousLook} />
      )}
      {!shownLook && looksQuery.isError && (
        <Alert
          tone="warning"
          message="Earlier looks didn’t load."
          action={{ label: 'Try again', onPress: () => void looksQuery.refetch() }}
        />
      )}
      {!shownLook &&
        (looksQuery.isPending && looksQuery.isFetching ? (
          <CardSkeleton />
        ) : (
          <ListCard>
            <ListItem
              leading={<FaceThumbnail />}
              title="Record the look"
              subtitle="Products, shades and a face chart"
              onPress={() => openNewLook(booking, person)}
            />
          </ListCard>
        ))}
    </>
  )
}

function RepeatButtons({ booking, person, source }: Props & { source: Look }) {
  const { createLook } = useLookEdits()
  const showToast = useToast()

  function copyLook() {
    const owner = { booking_id: booking.id, party_member_id: person.member?.id }
    const id = createLook({ ...toLookBody(copyFormValues(source)), ...owner }, booking)
    showToast({
      message: 'Look copied',
      action: { label: 'View', onPress: () => openLook({ id }) },
    })
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="tonal"
        size="small"
        icon="copy-outline"
        label="Copy this look"
        className="grow"
        onPress={copyLook}
      />
      <Button
        variant="outline"
        size="small"
        icon="add"
        label="New look"
        className="grow"
        onPress={() => openNewLook(booking, person)}
      />
    </View>
  )
}
