import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { useBridalSettingsEdits, useBridalSettingsQuery } from '@/api/bridalSettings'
import type { Inquiry } from '@/api/generated'
import { useInquiryEdits, useInquiryQuery } from '@/api/inquiries'
import {
  Badge,
  Button,
  Card,
  IconButton,
  ListCard,
  ListItem,
  ListSkeleton,
  navigateBack,
  ScreenLayout,
  SectionHeader,
  Text,
  useConfirm,
  useSheetState,
} from '@/components'
import { describeHeadcount } from '@/features/bookings/bookingText'
import { ContactRow } from '@/features/clients/ContactRow'
import { RecordFallbackScreen } from '@/features/navigation/RecordFallbackScreen'
import { PartyServiceFields } from '@/features/party/PartyServiceFields'
import { useFormatters } from '@/formatting/useFormatters'
import { useIsOnline } from '@/offline/useIsOnline'

import { DeclineSheet } from './DeclineSheet'
import { INQUIRY_KIND_LABELS } from './inquiryText'
import { SameDaySection } from './SameDaySection'
import { useAcceptInquiry } from './useAcceptInquiry'

type InquiryProps = { inquiry: Inquiry }

export function InquiryScreen({ inquiryId }: { inquiryId: string }) {
  const query = useInquiryQuery(inquiryId)
  if (query.data) return <InquiryDetail inquiry={query.data} />

  return (
    <RecordFallbackScreen
      query={query}
      navigationTitle="Inquiry"
      notFound={{ motif: 'calendar', title: 'This inquiry is gone' }}
      skeleton={<ListSkeleton rowCount={3} />}
    />
  )
}

function InquiryDetail({ inquiry }: InquiryProps) {
  const format = useFormatters()
  const { name, kind, status, date, ready_by_min, headcount, venue, message, booking_id } = inquiry

  return (
    <ScreenLayout
      navigation="back"
      navigationTitle="Inquiry"
      overline={INQUIRY_KIND_LABELS[kind]}
      title={name}
      titleTrailing={status === 'declined' && <Badge label="Declined" />}
      actions={<DeleteButton inquiry={inquiry} />}
      footer={
        status === 'open' ? (
          <AnswerButtons inquiry={inquiry} />
        ) : (
          booking_id && (
            <Button
              label="Open booking"
              onPress={() => router.replace(`/bookings/${booking_id}`)}
            />
          )
        )
      }
    >
      <ListCard>
        <ListItem
          icon="calendar-outline"
          title={`${format.formatDate(date, 'weekdayLong')}, ${format.formatDate(date, 'full')}`}
          subtitle={`${describeHeadcount(headcount)}, ready by ${format.formatMinuteOfDay(ready_by_min)}`}
        />
        {venue !== '' && <ListItem icon="location-outline" title={venue} />}
        <ContactRow contact={inquiry} />
      </ListCard>
      {message.trim() !== '' && (
        <Card className="gap-1">
          <Text variant="overline" color="textSecondary">
            Their message
          </Text>
          <Text selectable>{message.trim()}</Text>
        </Card>
      )}
      <SameDaySection inquiry={inquiry} />
      {status === 'open' && kind === 'wedding' && <QuoteSection />}
    </ScreenLayout>
  )
}

function QuoteSection() {
  const settings = useBridalSettingsQuery().data
  const { updateBridalSettings } = useBridalSettingsEdits()
  if (!settings) return null

  return (
    <>
      <SectionHeader
        title="For the quote"
        action={{ label: 'Fees', onPress: () => router.push('/bridal-settings') }}
      />
      <PartyServiceFields
        settings={settings}
        onChange={(patch) => updateBridalSettings(settings, patch)}
      />
    </>
  )
}

function AnswerButtons({ inquiry }: InquiryProps) {
  const isOnline = useIsOnline()
  const acceptInquiry = useAcceptInquiry(inquiry)
  const declineSheet = useSheetState<Inquiry>()
  const [isAccepting, setIsAccepting] = useState(false)

  function bookInquiry() {
    setIsAccepting(true)
    void acceptInquiry?.().finally(() => setIsAccepting(false))
  }

  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        label="Decline"
        disabled={!isOnline}
        onPress={() => declineSheet.open(inquiry)}
      />
      <Button
        className="flex-1"
        label="Book with a quote"
        disabled={!acceptInquiry || isAccepting}
        onPress={bookInquiry}
      />
      <DeclineSheet
        key={declineSheet.key}
        inquiry={inquiry}
        visible={declineSheet.visible}
        onClose={declineSheet.close}
      />
    </View>
  )
}

function DeleteButton({ inquiry }: InquiryProps) {
  const confirm = useConfirm()
  const { deleteInquiry } = useInquiryEdits()

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this inquiry?',
      message: `${inquiry.name} gets no email about it.`,
      confirmLabel: 'Delete inquiry',
      cancelLabel: 'Keep it',
      destructive: true,
    })
    if (!isConfirmed) return
    navigateBack()
    deleteInquiry(inquiry)
  }

  return (
    <IconButton
      variant="inverse"
      icon="trash-outline"
      label="Delete inquiry"
      onPress={() => void confirmDeletion()}
    />
  )
}
