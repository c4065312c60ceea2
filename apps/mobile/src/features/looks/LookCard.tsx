import { View } from 'react-native'

import type { Look } from '@/api/generated'
import { Card, Icon, Text } from '@/components'
import { useFormatters } from '@/formatting/useFormatters'

import { FaceChart } from './chart/FaceChart'
import { FACE_AREAS, groupByArea } from './faceAreas'
import { openLook } from './lookNavigation'
import { describeContinuity, formatVisitDate, getLookName, joinDetails } from './lookText'
import { ProductSwatch } from './ProductSwatch'

const MAX_PRODUCT_COUNT = 6

type Props = { look: Look }

/** The chart and the shades of a look, at a glance. */
export function LookCard({ look }: Props) {
  const format = useFormatters()
  const products = groupByArea(look.products).flatMap((group) => group.products)
  const hiddenCount = products.length - MAX_PRODUCT_COUNT

  return (
    <Card padded={false} className="flex-row" onPress={() => openLook(look)}>
      <View className="w-[30%] justify-end bg-background">
        <FaceChart colors={look.face_colors} crop="bust" />
      </View>
      <View className="flex-1 gap-1.5 p-3">
        <View className="flex-row items-center gap-1 pb-0.5">
          <View className="flex-1">
            <Text variant="title3" numberOfLines={2}>
              {getLookName(look)}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails([formatVisitDate(look, format), describeContinuity(look)])}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        {products.slice(0, MAX_PRODUCT_COUNT).map(({ id, area, name, shade, color }) => (
          <View key={id} className="flex-row items-center gap-2">
            <ProductSwatch color={color} size={14} />
            <Text variant="small" color="textSecondary" numberOfLines={2} className="flex-1">
              <Text weight="semibold" color="text">
                {shade || FACE_AREAS[area].label}
              </Text>{' '}
              {name}
            </Text>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textSecondary">
            and {hiddenCount} more
          </Text>
        )}
        {products.length === 0 && (
          <Text variant="small" color="textSecondary" numberOfLines={4}>
            {look.notes || 'No products recorded.'}
          </Text>
        )}
      </View>
    </Card>
  )
}
