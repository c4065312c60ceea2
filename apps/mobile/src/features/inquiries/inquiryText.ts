import type { Inquiry } from '@/api/generated'

export const INQUIRY_KIND_LABELS: Record<Inquiry['kind'], string> = {
  wedding: 'Wedding',
  production: 'Shoot',
}

export function writeDeclineMessage(name: string, dateText: string, signature: string): string {
  return [
    `Hi ${name.split(' ')[0]},`,
    `Thank you for thinking of me. I’m sorry, but I’m not available on ${dateText}. I hope you have a wonderful day.`,
    signature,
  ].join('\n\n')
}
