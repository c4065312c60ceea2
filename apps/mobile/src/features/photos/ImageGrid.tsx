import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

type Props = { children: ReactNode }

/** Three equal columns. */
export function ImageGrid({ children }: Props) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (child) => child && <View className="w-[33.33%] p-1">{child}</View>)}
    </View>
  )
}
