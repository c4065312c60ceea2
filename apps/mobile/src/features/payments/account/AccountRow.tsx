import { router } from 'expo-router'

import { usePaymentAccountQuery } from '@/api/paymentAccount'
import { Badge, ListCard, ListItem } from '@/components'

import { getAccountText } from './accountText'

export function AccountRow() {
  const account = usePaymentAccountQuery().data
  const text = account && getAccountText(account)

  return (
    <ListCard>
      <ListItem
        icon="card-outline"
        title="Stripe"
        subtitle={text?.summary ?? 'Card payments'}
        trailing={text && <Badge {...text.badge} />}
        showChevron={!text}
        onPress={() => router.push('/card-payments')}
      />
    </ListCard>
  )
}
