import { View } from 'react-native'

import type { LookProduct } from '@/api/generated'
import { ListCard, Text } from '@/components'

import { FACE_AREAS, groupByArea } from '../faceAreas'
import { describeProduct } from '../lookText'
import { ProductSwatch } from '../ProductSwatch'

type Props = { products: LookProduct[] }

export function ProductTable({ products }: Props) {
  if (products.length === 0) return null

  return (
    <ListCard>
      {groupByArea(products).map((group) => (
        <View key={group.area} className="flex-row items-start gap-2 py-1.5">
          <View className="min-h-10 min-w-[34%] flex-row items-center gap-2">
            <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-primarySoft">
              <Text variant="caption" weight="semibold" color="primary" maxFontSizeMultiplier={1.2}>
                {group.number}
              </Text>
            </View>
            <Text weight="semibold" maxFontSizeMultiplier={1.2}>
              {FACE_AREAS[group.area].label}
            </Text>
          </View>
          <View className="flex-1 gap-1">
            {group.products.map((product) => (
              <View key={product.id} className="min-h-10 flex-row items-center gap-2">
                <View className="flex-1">
                  <Text variant="label" weight="medium">
                    {describeProduct(product)}
                  </Text>
                  {product.shade !== '' && (
                    <Text variant="small" color="textSecondary">
                      {product.shade}
                    </Text>
                  )}
                </View>
                {product.color !== null && <ProductSwatch color={product.color} />}
              </View>
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  )
}
