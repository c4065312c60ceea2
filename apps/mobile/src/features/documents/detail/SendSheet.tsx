import { useState } from 'react'

import { useBusiness } from '@/api/business'
import { useClientQuery } from '@/api/clients'
import { useSendDocument } from '@/api/documents'
import type { Document } from '@/api/generated'
import { Switch } from '@/components'
import { DeliverySheet } from '@/features/paperwork/DeliverySheet'

type Props = { document: Document; onClose: () => void }

export function SendSheet({ document, onClose }: Props) {
  const business = useBusiness()
  const client = useClientQuery(document.client_id).data
  const request = useSendDocument(document.id)
  const [attachesPdf, setAttachesPdf] = useState(
    Boolean(client?.is_company || document.po_number || document.bill_to_name),
  )

  return (
    <DeliverySheet<Document>
      title={`Send ${document.type}`}
      message={`They get a page where they can ${document.type === 'quote' ? 'accept it' : 'see how to pay'} and download the PDF.`}
      email={client?.billing_email ?? document.client.email}
      shareText={`Your ${document.type} from ${business.name}:`}
      request={request}
      send={(delivery, callbacks) =>
        request.mutate({ ...delivery, attach_pdf: attachesPdf }, callbacks)
      }
      onClose={onClose}
    >
      <Switch label="Attach the PDF" value={attachesPdf} onChange={setAttachesPdf} />
    </DeliverySheet>
  )
}
