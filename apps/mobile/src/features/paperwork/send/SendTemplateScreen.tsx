import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { useClientBookingsQuery } from '@/api/bookings'
import { useBusiness } from '@/api/business'
import { useClientQuery } from '@/api/clients'
import type { Booking, SentDocument } from '@/api/generated'
import { useSendTemplate } from '@/api/sentDocuments'
import { useTemplatePreviewQuery, useTemplatesQuery } from '@/api/templates'
import {
  Button,
  EmptyState,
  FormSkeleton,
  QueryBoundary,
  ScreenLayout,
  SectionHeader,
  Select,
} from '@/components'
import { describeWork } from '@/features/bookings/bookingText'
import { ContractPreview, isResolved } from '@/features/templates/ContractPreview'
import { FormPreview } from '@/features/templates/FormPreview'
import { getTemplateSelectProps } from '@/features/templates/templateOptions'
import { TEMPLATE_TYPES } from '@/features/templates/templateText'
import { toEpochMs } from '@/formatting/time'
import { useFormatters } from '@/formatting/useFormatters'
import { useNow } from '@/formatting/useNow'
import { useIsOnline } from '@/offline/useIsOnline'

import { DeliverySheet } from '../DeliverySheet'
import { getDocumentDeliveryText } from '../deliveryText'

type Params = { type?: string; client_id: string; booking_id?: string }

function findNextBooking(bookings: Booking[], now: Date): Booking | undefined {
  return bookings
    .filter(({ status, end_at }) => status !== 'cancelled' && toEpochMs(end_at) > now.getTime())
    .sort((left, right) => toEpochMs(left.start_at) - toEpochMs(right.start_at))[0]
}

export function SendTemplateScreen() {
  const params = useLocalSearchParams<Params>()
  const { client_id } = params
  const type = params.type === 'intake' ? 'intake' : 'contract'
  const { noun } = TEMPLATE_TYPES[type]
  const business = useBusiness()
  const format = useFormatters()
  const now = useNow()
  const isOnline = useIsOnline()
  const client = useClientQuery(client_id).data
  const bookings = useClientBookingsQuery(client_id).data ?? []
  const templatesQuery = useTemplatesQuery()
  const request = useSendTemplate()
  const [templateId, setTemplateId] = useState<string>()
  // Undefined until the artist chooses; null for no booking.
  const [chosenBookingId, setChosenBookingId] = useState<string | null | undefined>(
    params.booking_id,
  )
  const [isSending, setIsSending] = useState(false)

  const templates = templatesQuery.data?.filter((template) => template.type === type) ?? []
  const template = templates.find(({ id }) => id === templateId) ?? templates[0]
  const booking_id =
    chosenBookingId === undefined ? findNextBooking(bookings, now)?.id : chosenBookingId
  const previewQuery = useTemplatePreviewQuery(
    template?.type === 'contract' ? { body: template.body, client_id, booking_id } : null,
  )
  const isReady = type === 'intake' || Boolean(previewQuery.data && isResolved(previewQuery.data))

  return (
    <ScreenLayout
      navigation="close"
      navigationTitle={`Send ${noun}`}
      title={client?.name}
      footer={
        template && (
          <Button
            label={isOnline ? 'Continue to send' : 'Sending needs a connection'}
            disabled={!isOnline || !isReady}
            onPress={() => setIsSending(true)}
          />
        )
      }
    >
      <QueryBoundary query={templatesQuery} skeleton={<FormSkeleton />}>
        {() =>
          template ? (
            <>
              <Select
                label="Template"
                value={template.id}
                onChange={setTemplateId}
                {...getTemplateSelectProps(templates, type)}
              />
              {bookings.length > 0 && (
                <Select
                  label="Booking"
                  placeholder="None"
                  value={booking_id}
                  onChange={setChosenBookingId}
                  onClear={() => setChosenBookingId(null)}
                  options={bookings.map((booking) => ({
                    value: booking.id,
                    label: `${format.formatDate(booking.start_at, 'medium')} · ${describeWork(booking)}`,
                  }))}
                />
              )}
              <SectionHeader
                title="Preview"
                action={{
                  label: 'Edit template',
                  onPress: () => router.push(`/templates/${template.id}`),
                }}
              />
              {type === 'contract' ? (
                <ContractPreview query={previewQuery} />
              ) : (
                <FormPreview fields={template.fields} />
              )}
            </>
          ) : (
            <EmptyState
              motif="document"
              title={`No ${noun}s yet`}
              message="Set one up once, then send it to any client."
              action={{
                label: 'Choose a starter',
                onPress: () => router.push(`/templates/starters?type=${type}`),
              }}
            />
          )
        }
      </QueryBoundary>
      {isSending && template && (
        <DeliverySheet<SentDocument>
          {...getDocumentDeliveryText(template, business)}
          email={client?.email ?? null}
          request={request}
          send={(delivery, callbacks) =>
            request.mutate(
              { ...delivery, template_id: template.id, client_id, booking_id },
              callbacks,
            )
          }
          onSent={({ id }) => router.replace(`/sent-documents/${id}`)}
          onClose={() => setIsSending(false)}
        />
      )}
    </ScreenLayout>
  )
}
