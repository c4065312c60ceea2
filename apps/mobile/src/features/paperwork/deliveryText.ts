import type { Business, Template } from '@/api/generated'

import { TEMPLATE_TYPES } from '../templates/templateText'

export function getDocumentDeliveryText(
  { type, title }: Pick<Template, 'type' | 'title'>,
  business: Business,
) {
  return {
    title: `Send ${TEMPLATE_TYPES[type].noun}`,
    message:
      type === 'contract'
        ? 'They sign on their phone, and you both get the PDF.'
        : 'They fill it in on their phone. Only you see the answers.',
    shareText: `${title} from ${business.name}:`,
  }
}

export function getPaperworkDeliveryText(business: Business) {
  return {
    title: 'Send paperwork',
    message: 'One link takes them through each step, and remembers where they stopped.',
    shareText: `Your paperwork from ${business.name}:`,
  }
}
