import type { PaymentAccount } from '@/api/generated'
import type { IconName } from '@/components'
import type { Tone } from '@/theme'

export type AccountText = {
  badge: { label: string; tone: Tone; icon?: IconName }
  /** One line, for a row. */
  summary: string
  title: string
  message: string
  /** The label of the button that opens Stripe's onboarding. */
  connectLabel?: string
}

const MANUAL_NOTE = 'Clients see “Pay at appointment”, and you record payments yourself.'
const UNAVAILABLE_BADGE = { label: 'Unavailable', tone: 'neutral' } as const

const TEXTS: Record<PaymentAccount['status'] | 'verifying', AccountText> = {
  not_connected: {
    badge: { label: 'Set up', tone: 'brand' },
    summary: 'Take deposits and cards',
    title: 'Get paid by card',
    message:
      'Connect a Stripe account and clients can pay you online. Have your ID and bank details to hand.',
    connectLabel: 'Connect Stripe',
  },
  pending: {
    badge: { label: 'Pending', tone: 'warning' },
    summary: 'Finish setting up',
    title: 'Setup isn’t finished',
    message: `Stripe has kept what you entered, so carry on where you left off. ${MANUAL_NOTE}`,
    connectLabel: 'Continue setup',
  },
  verifying: {
    badge: { label: 'Pending', tone: 'warning' },
    summary: 'Checking your details',
    title: 'Stripe is checking your details',
    message:
      'There’s nothing to do for now. Cards switch on by themselves, and Stripe emails you if it needs more.',
  },
  active: {
    badge: { label: 'Active', tone: 'success', icon: 'checkmark-circle' },
    summary: 'Card payments are on',
    title: 'Card payments are on',
    message:
      'Money goes straight to your Stripe account. Stripe takes its fee; Brushbook takes none.',
  },
  restricted: {
    badge: { label: 'Restricted', tone: 'danger' },
    summary: 'Stripe needs more from you',
    title: 'Card payments are paused',
    message: `Stripe needs something from you, often an ID or bank details. ${MANUAL_NOTE}`,
    connectLabel: 'Fix this in Stripe',
  },
  disconnected: {
    badge: { label: 'Off', tone: 'neutral' },
    summary: 'Disconnected',
    title: 'Stripe was disconnected',
    message: `Refund earlier card payments in your Stripe dashboard. ${MANUAL_NOTE}`,
    connectLabel: 'Connect Stripe again',
  },
  unsupported_country: {
    badge: UNAVAILABLE_BADGE,
    summary: 'Not in your country yet',
    title: 'Stripe isn’t in your country yet',
    message: MANUAL_NOTE,
    connectLabel: 'Try again',
  },
  unsupported_currency: {
    badge: UNAVAILABLE_BADGE,
    summary: 'Not in your currency',
    title: 'Cards can’t be taken in your currency',
    message: MANUAL_NOTE,
  },
  unavailable: {
    badge: UNAVAILABLE_BADGE,
    summary: 'Card payments are off',
    title: 'Card payments aren’t offered yet',
    message: MANUAL_NOTE,
  },
}

export function getAccountText({ status, details_submitted }: PaymentAccount): AccountText {
  return TEXTS[status === 'pending' && details_submitted ? 'verifying' : status]
}
