export const POLICIES = [
  {
    name: 'cancellation_policy',
    title: 'Cancellation policy',
    icon: 'calendar-clear-outline',
    prompt: 'What happens when a client cancels or doesn’t show.',
    example:
      'You can move or cancel your booking up to 48 hours before it. After that, or if you don’t attend, the deposit is kept.',
  },
  {
    name: 'deposit_policy',
    title: 'Deposit policy',
    icon: 'wallet-outline',
    prompt: 'When the deposit and the balance are due.',
    example:
      'Your date is held once the deposit is paid. It comes off your total, and the balance is due on the day.',
  },
  {
    name: 'travel_policy',
    title: 'Travel policy',
    icon: 'car-outline',
    prompt: 'How far you travel, and what it costs.',
    example:
      'I’m happy to come to you. Travel and parking are agreed before the day. Please have a table and chair ready near a window.',
  },
  {
    name: 'policies',
    title: 'Other terms',
    icon: 'document-text-outline',
    prompt: 'Lateness, illness, allergies or anything else.',
    example:
      'Please arrive with clean, moisturised skin, and tell me about any allergies or skin conditions beforehand.',
  },
] as const

export type Policy = (typeof POLICIES)[number]
