import { ListItem } from '@/components'

type Props = { onPress: () => void }

export function PayNowRow({ onPress }: Props) {
  return (
    <ListItem
      icon="qr-code-outline"
      title="Show a code to pay"
      subtitle="By card, on their own phone"
      onPress={onPress}
    />
  )
}
