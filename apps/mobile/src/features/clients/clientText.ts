import type { Client } from '@/api/generated'
import { formatPhone } from '@/formatting/phone'

import type { DuplicateReason } from './clientMatching'

export const DUPLICATE_REASON_LABELS: Record<DuplicateReason, string> = {
  booking_page: 'Booked on your page with similar details',
  name: 'Same name',
  email: 'Same email',
  phone: 'Same phone number',
}

export function describeClientCount(count: number): string {
  return count === 1 ? '1 client' : `${count.toLocaleString()} clients`
}

/** The phone number, or else the email. */
export function describeContact(
  { phone, email }: Pick<Client, 'phone' | 'email'>,
  country: string,
): string {
  return phone ? formatPhone(phone, country) : (email ?? '')
}

export function describeSkin({ skin_type, undertone }: Client): string {
  const undertoneText = skin_type ? undertone.toLowerCase() : undertone
  return [skin_type, undertone && `${undertoneText} undertone`].filter(Boolean).join(', ')
}
