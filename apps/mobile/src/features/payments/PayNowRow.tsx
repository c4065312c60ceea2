import { ListItem } from '@/components'

type Props = { onPress: () => void }

export function PayNowRow({ onPress }: Props) {
  return (
    <ListItem
      icon="qr-code-outline"
      title="Show a code to pay"
      subtitle="They pay by card on their own phone"
      onPress={onPress}
    />
  )
}
