import type { PayableIds } from '@/api/paymentAccount'
import { BottomSheet, Button } from '@/components'

import { PayNowCode } from './PayNowCode'

type Props = { ids: PayableIds; onClose: () => void }

export function PayNowSheet({ ids, onClose }: Props) {
  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Scan to pay"
      footer={<Button variant="outline" label="Done" onPress={onClose} />}
    >
      <PayNowCode ids={ids} />
    </BottomSheet>
  )
}
