import { Fragment, useState } from 'react'

import { useClientBookingsQuery } from '@/api/bookings'
import type { Client, Photo } from '@/api/generated'
import { useClientPhotosQuery } from '@/api/photos'
import { Button, CardSkeleton, EmptyState, QueryBoundary, SectionHeader } from '@/components'
import { describeWork } from '@/features/bookings/bookingText'
import { PhotoConsentRow } from '@/features/portfolio/PhotoConsentRow'
import { useFormatters } from '@/formatting/useFormatters'

import { groupByVisit } from './photoGroups'
import { openClientPhotoViewer } from './photoNavigation'
import { PhotoSourceSheet } from './PhotoSourceSheet'
import { buildClientTarget } from './photoTargets'
import { StagePhotos } from './StagePhotos'
import { usePhotoCapture } from './usePhotoCapture'

const VISIT_PAGE_SIZE = 5

type VisitListProps = { clientId: string; photos: Photo[]; onPressPhoto: (photo: Photo) => void }

/** A client's photos by visit and stage, newest visit first. */
export function VisitPhotoList({ clientId, photos, onPressPhoto }: VisitListProps) {
  const format = useFormatters()
  const bookings = useClientBookingsQuery(clientId).data ?? []
  const [visibleCount, setVisibleCount] = useState(VISIT_PAGE_SIZE)
  const visits = groupByVisit(photos, (instant) => format.toWallClock(instant).date)

  return (
    <>
      {visits.slice(0, visibleCount).map((visit) => {
        const booking = bookings.find(({ id }) => id === visit.bookingId)
        return (
          <Fragment key={visit.key}>
            <SectionHeader
              title={booking ? describeWork(booking) : 'Photos'}
              detail={format.formatDate(booking?.start_at ?? visit.date, 'full')}
            />
            <StagePhotos photos={visit.photos} onPressPhoto={onPressPhoto} />
          </Fragment>
        )
      })}
      {visits.length > visibleCount && (
        <Button
          variant="outline"
          size="small"
          label="Show earlier visits"
          onPress={() => setVisibleCount(visibleCount + VISIT_PAGE_SIZE)}
        />
      )}
    </>
  )
}

type Props = { client: Client }

/** The Photos tab of a client's profile. */
export function ClientPhotos({ client }: Props) {
  const photosQuery = useClientPhotosQuery(client.id)
  const { capturePhotos } = usePhotoCapture()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const addButton = {
    label: 'Add photos',
    variant: 'tonal',
    icon: 'camera-outline',
    onPress: () => setIsSheetVisible(true),
  } as const

  return (
    <>
      <QueryBoundary compact query={photosQuery} skeleton={<CardSkeleton />}>
        {(photos) =>
          photos.length === 0 ? (
            <EmptyState
              compact
              motif="photos"
              title="No photos yet"
              message="Check-in and check-out photos collect here, visit by visit."
              action={addButton}
            />
          ) : (
            <VisitPhotoList
              clientId={client.id}
              photos={photos}
              onPressPhoto={(photo) => openClientPhotoViewer(photo, client.id)}
            />
          )
        }
      </QueryBoundary>
      {photosQuery.data?.length !== 0 && <Button size="small" {...addButton} />}
      <PhotoConsentRow client={client} />
      <PhotoSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Add finished work"
        onSelect={(source) => void capturePhotos(source, buildClientTarget(client))}
      />
    </>
  )
}
