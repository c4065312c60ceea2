import { useState } from 'react'
import { Pressable, View, type ViewStyle } from 'react-native'
import { Path } from 'react-native-svg'

import type { FaceColors } from '@/api/generated'
import { Card, ChipTabs, playSelectionHaptic, SegmentedControl, useFormField } from '@/components'
import { colors } from '@/theme'

import { FaceChart, VIEW_BOXES } from '../chart/FaceChart'
import { REGION_PATHS } from '../chart/facePaths'
import { colorRegions, type Region } from '../faceAreas'
import { CHART_ZONES, type Box, type Zone, type ZoneName } from './chartZones'
import { ColorPicker } from './ColorPicker'

const ZONE_NAMES = Object.keys(CHART_ZONES) as ZoneName[]
const ZONE_OPTIONS = ZONE_NAMES.map((name) => ({ value: name, label: CHART_ZONES[name].label }))

function toPosition([x, y, width, height]: Box): ViewStyle {
  const frame = VIEW_BOXES.portrait
  return {
    left: `${(100 * (x - frame.x)) / frame.width}%`,
    top: `${(100 * (y - frame.y)) / frame.height}%`,
    width: `${(100 * width) / frame.width}%`,
    height: `${(100 * height) / frame.height}%`,
  }
}

export function FaceChartField() {
  const field = useFormField<FaceColors>('face_colors')
  const [zoneName, setZoneName] = useState<ZoneName>('lips')
  const [side, setSide] = useState<Region | 'both'>('both')
  const zone: Zone = CHART_ZONES[zoneName]
  const regions = side === 'both' ? zone.regions : [side]

  function selectZone(name: ZoneName) {
    setZoneName(name)
    setSide('both')
  }

  return (
    <Card padded={false}>
      <View className="items-center border-b border-border bg-background">
        <View className="w-[78%]">
          <FaceChart colors={field.value}>
            {regions.map((region) => (
              <Path
                key={region}
                d={REGION_PATHS[region]}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeDasharray="5 4"
              />
            ))}
          </FaceChart>
          {/* The chips below offer the same choice to screen readers, at full size. */}
          {ZONE_NAMES.flatMap((name) =>
            CHART_ZONES[name].touchBoxes.map((box, index) => (
              <Pressable
                key={`${name}-${index}`}
                testID={`face-zone-${name}`}
                aria-hidden
                tabIndex={-1}
                className="absolute"
                style={toPosition(box)}
                onPress={() => {
                  playSelectionHaptic()
                  selectZone(name)
                }}
              />
            )),
          )}
        </View>
      </View>
      <View className="gap-2 px-5 pb-1 pt-3">
        <ChipTabs options={ZONE_OPTIONS} value={zoneName} onChange={selectZone} />
        <ColorPicker
          key={zoneName}
          initialPalette={zone.palette}
          value={regions.map((region) => field.value[region]).find(Boolean) ?? null}
          onChange={(color) => field.setValue(colorRegions(field.value, regions, color))}
        />
        {zone.sideLabels && (
          <View className="pb-3">
            <SegmentedControl
              options={[
                { value: 'both', label: 'Both' },
                ...zone.regions.map((region, index) => ({
                  value: region,
                  label: zone.sideLabels?.[index] ?? '',
                })),
              ]}
              value={side}
              onChange={setSide}
            />
          </View>
        )}
      </View>
    </Card>
  )
}
