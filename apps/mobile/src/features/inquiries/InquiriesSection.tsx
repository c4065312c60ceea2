import { router } from 'expo-router'
import { View } from 'react-native'

import { useInquiryDateBookingsQuery } from '@/api/bookings'
import type { Inquiry } from '@/api/generated'
import { useOpenInquiriesQuery } from '@/api/inquiries'
import { Badge, ListItem, PagedListCard, SectionHeader } from '@/components'
import { describeHeadcount } from '@/features/bookings/bookingText'
import { formatCount } from '@/formatting/text'
import { useFormatters } from '@/formatting/useFormatters'

import { INQUIRY_KIND_LABELS } from './inquiryText'
import { useDayCommitments } from './useDayCommitments'

const INITIAL_ROW_COUNT = 3

export function InquiriesSection() {
  const inquiries = useOpenInquiriesQuery().data ?? []
  if (inquiries.length === 0) return null

  return (
    <>
      <SectionHeader title="Inquiries" detail={`${inquiries.length} to answer`} />
      <PagedListCard
        items={inquiries}
        renderItem={(inquiry) => <InquiryRow key={inquiry.id} inquiry={inquiry} />}
        initialRowCount={INITIAL_ROW_COUNT}
        moreLabel="Show more inquiries"
      />
    </>
  )
}

function InquiryRow({ inquiry }: { inquiry: Inquiry }) {
  const format = useFormatters()
  const { id, name, kind, date, headcount } = inquiry

  return (
    <ListItem
      title={name}
      subtitle={`${format.formatDate(date, 'weekdayShort')} ${format.formatDate(date, 'shortYear')}\n${INQUIRY_KIND_LABELS[kind]} · ${describeHeadcount(headcount)}`}
      onPress={() => router.push(`/inquiries/${id}`)}
    >
      <View className="mt-1 flex-row">
        <DayBadge inquiry={inquiry} />
      </View>
    </ListItem>
  )
}

function DayBadge({ inquiry }: { inquiry: Inquiry }) {
  const day = useDayCommitments(inquiry, useInquiryDateBookingsQuery()).data
  if (!day) return null
  if (day.bookings.length > 0)
    return (
      <Badge tone="warning" label={`${formatCount(day.bookings.length, 'booking')} that day`} />
    )
  if (day.blockedDates.length > 0) return <Badge tone="warning" label="Time off" />
  if (day.inquiries.length > 0) return <Badge tone="info" label="Others asked too" />
  return <Badge tone="success" label="Day is free" />
}
