import { useCanTakeCards } from '@/api/paymentAccount'
import { Alert, Button } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

export type PaymentMode = 'manual' | 'card'

type Props = { onPress: (mode: PaymentMode) => void }

export function PaymentButtons({ onPress }: Props) {
  const isOnline = useIsOnline()
  const canTakeCards = useCanTakeCards()

  return (
    <>
      {!isOnline && (
        <Alert
          tone="info"
          message="Payments need a connection. You can record this one later, from the booking."
        />
      )}
      {canTakeCards && (
        <Button
          icon="qr-code-outline"
          label="Show a code to pay"
          disabled={!isOnline}
          onPress={() => onPress('card')}
        />
      )}
      <Button
        variant={canTakeCards ? 'outline' : 'primary'}
        icon="cash-outline"
        label="Record a payment"
        disabled={!isOnline}
        onPress={() => onPress('manual')}
      />
    </>
  )
}
