import { View } from 'react-native'

type Props = { vertical?: boolean; className?: string }

export function Divider({ vertical = false, className = '' }: Props) {
  return <View className={`self-stretch bg-border ${vertical ? 'w-px' : 'h-px'} ${className}`} />
}
