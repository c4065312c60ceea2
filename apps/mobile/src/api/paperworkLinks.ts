import { useOnlineAction } from '@/offline/useOnlineAction'

import {
  createPaperworkLink,
  resendPaperworkLink,
  revokePaperworkLink,
  type Delivery,
  type PaperworkLinkCreate,
} from './generated'

export function useSendPaperwork() {
  return useOnlineAction({
    run: async (body: PaperworkLinkCreate, headers) =>
      (await createPaperworkLink({ body, headers })).data,
    invalidates: ['bookings', 'documents', 'paperwork_links', 'sent_documents'],
    getRecordIds: ({ booking_id, quote_id, contract_template_id, form_template_id }) =>
      [booking_id, quote_id, contract_template_id, form_template_id].flatMap((id) => id ?? []),
  })
}

export function useResendPaperwork(paperwork_link_id: string) {
  return useOnlineAction({
    run: async (body: Delivery, headers) =>
      (await resendPaperworkLink({ path: { paperwork_link_id }, body, headers })).data,
    invalidates: ['paperwork_links'],
  })
}

export function useRevokePaperwork() {
  return useOnlineAction({
    run: (paperwork_link_id: string, headers) =>
      revokePaperworkLink({ path: { paperwork_link_id }, headers }),
    invalidates: ['paperwork_links'],
  })
}
