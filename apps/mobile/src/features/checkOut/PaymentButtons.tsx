import { Alert, Button } from '@/components'
import { useIsOnline } from '@/offline/useIsOnline'

export type PaymentMode = 'manual' | 'card'

type Props = { onPress: (mode: PaymentMode) => void }

export function PaymentButtons({ onPress }: Props) {
  const isOnline = useIsOnline()

  return (
    <>
      {!isOnline && (
        <Alert
          tone="info"
          message="Payments need a connection. You can record this one later, from the booking."
        />
      )}
      <Button
        icon="cash-outline"
        label="Record a payment"
        disabled={!isOnline}
        onPress={() => onPress('manual')}
      />
    </>
  )
}
