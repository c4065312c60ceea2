import { View } from 'react-native'

type Props = { color: string | null; size?: number }

/** An empty ring stands for a product without a colour. */
export function ProductSwatch({ color, size = 24 }: Props) {
  return (
    <View
      className={`rounded-full border ${color ? 'border-border' : 'border-dashed border-borderStrong'}`}
      style={{ width: size, height: size, backgroundColor: color ?? undefined }}
    />
  )
}
