import { useLocalSearchParams } from 'expo-router'

import { InquiryScreen } from '@/features/inquiries/InquiryScreen'

export default function InquiryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <InquiryScreen inquiryId={id} />
}
