import { useState } from 'react'

import type { Photo } from '@/api/generated'
import { useClientPhotosQuery } from '@/api/photos'
import { BottomSheet, CardSkeleton, EmptyState, QueryBoundary } from '@/components'
import { ClientPicker } from '@/features/bookings/pickers/ClientPicker'
import { VisitPhotoList } from '@/features/photos/ClientPhotos'

type Props = {
  visible: boolean
  onClose: () => void
  onSelect: (photo: Photo) => void
  initialClientId?: string | null
}

/** Picks a client, then one of their photos. */
export function ClientPhotoSheet({ visible, onClose, onSelect, initialClientId }: Props) {
  const [clientId, setClientId] = useState(initialClientId ?? '')
  const photosQuery = useClientPhotosQuery(visible && clientId ? clientId : undefined)

  function selectPhoto(photo: Photo) {
    onClose()
    onSelect(photo)
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title="From a client’s photos">
      <ClientPicker label="Client" value={clientId} onChange={setClientId} />
      {clientId ? (
        <QueryBoundary compact query={photosQuery} skeleton={<CardSkeleton />}>
          {(photos) =>
            photos.length === 0 ? (
              <EmptyState
                compact
                motif="photos"
                title="No photos yet"
                message="Choose another client, or take photos at their next visit."
              />
            ) : (
              <VisitPhotoList clientId={clientId} photos={photos} onPressPhoto={selectPhoto} />
            )
          }
        </QueryBoundary>
      ) : null}
    </BottomSheet>
  )
}
