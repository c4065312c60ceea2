import { ProductSwatch } from '../ProductSwatch'
import { View } from 'react-native'

import type { Look } from '@/api/generated'
import { usePatchTestsQuery } from '@/api/patchTests'
import { Card, DescriptionList, Text } from '@/components'
import { formatDay } from '@/features/documents/documentText'
import { PatchTestBadge } from '@/features/patchTests/PatchTestBadge'
import { useFormatters } from '@/formatting/useFormatters'

import { AreaCallouts } from '../chart/AreaCallouts'
import { FaceChart } from '../chart/FaceChart'
import { groupByArea } from '../faceAreas'
import { hasContinuity, joinDetails } from '../lookText'
import { isSamePerson } from '../people'

const MAX_PALETTE_COLOR_COUNT = 9

type Props = { look: Look }

export function ChartCard({ look }: Props) {
  const format = useFormatters()
  const visitDate = format.toWallClock(look.visit_at).date
  const patchTest = usePatchTestsQuery([look.client_id]).data?.find(
    (test) => isSamePerson(test, look) && test.tested_on <= visitDate,
  )
  const patchTestSummary = patchTest && (
    <>
      <PatchTestBadge test={patchTest} date={visitDate} />
      <Text variant="caption" color="textSecondary">
        {formatDay(patchTest.tested_on, format)}
      </Text>
    </>
  )
  const paletteColors = [...new Set(look.products.flatMap(({ color }) => color ?? []))]
  const facts = hasContinuity(look)
    ? [
        {
          label: 'Performer',
          value: (
            <Text weight="medium" numberOfLines={2} className="max-w-full">
              {look.person_name}
            </Text>
          ),
        },
        {
          label: 'Look',
          value: joinDetails([look.look_number, look.story_day && `Day ${look.story_day}`]),
        },
        { label: 'Scenes', value: look.scenes.join(', ') },
      ]
    : [
        { label: 'Visit', value: formatDay(visitDate, format) },
        { label: 'Products', value: look.products.length },
        { label: 'Palette', value: paletteColors.length > 0 && <Palette colors={paletteColors} /> },
      ]

  return (
    <Card padded={false} className="flex-row">
      <View className="flex-1 justify-end border-r border-border">
        <FaceChart colors={look.face_colors}>
          <AreaCallouts groups={groupByArea(look.products)} />
        </FaceChart>
      </View>
      <View className="min-w-[37%] max-w-[46%] py-4 px-3.5">
        <DescriptionList items={[...facts, { label: 'Patch test', value: patchTestSummary }]} />
      </View>
    </Card>
  )
}

function Palette({ colors }: { colors: string[] }) {
  return (
    <View className="max-w-[84px] flex-row flex-wrap gap-1.5">
      {colors.slice(0, MAX_PALETTE_COLOR_COUNT).map((color) => (
        <ProductSwatch key={color} color={color} />
      ))}
    </View>
  )
}
