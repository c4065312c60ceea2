import { useLocalSearchParams } from 'expo-router'

import { useBookingQuery } from '@/api/bookings'
import { useBookingDocumentsQuery } from '@/api/documents'
import { useBookingSentDocumentsQuery } from '@/api/sentDocuments'
import { useTemplatesQuery } from '@/api/templates'
import { FormSkeleton, QueryBoundary, ScreenLayout } from '@/components'
import { BookingBoundary } from '@/features/bookings/BookingBoundary'

import { PaperworkForm } from './PaperworkForm'

export function SendPaperworkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const bookingQuery = useBookingQuery(id)
  const documentsQuery = useBookingDocumentsQuery(id)
  const sentDocumentsQuery = useBookingSentDocumentsQuery(id)
  const templatesQuery = useTemplatesQuery()
  // The link goes to the client, so it cannot hold a quote that was made out to another payer.
  const documents = documentsQuery.data?.filter(
    ({ client_id }) => client_id === bookingQuery.data?.client_id,
  )
  const sentDocuments = sentDocumentsQuery.data
  const templates = templatesQuery.data
  const pendingQuery = [documentsQuery, sentDocumentsQuery].find(({ data }) => !data)

  return (
    <BookingBoundary query={bookingQuery} navigationTitle="Send paperwork">
      {(booking) =>
        documents && sentDocuments && templates ? (
          <PaperworkForm sources={{ booking, documents, sentDocuments, templates }} />
        ) : (
          <ScreenLayout navigation="close" navigationTitle="Send paperwork">
            <QueryBoundary<unknown>
              query={pendingQuery ?? templatesQuery}
              skeleton={<FormSkeleton />}
            >
              {() => null}
            </QueryBoundary>
          </ScreenLayout>
        )
      }
    </BookingBoundary>
  )
}
