import { Circle, G, Line, Text } from 'react-native-svg'

import type { FaceArea } from '@/api/looks'
import { colors, typeScale } from '@/theme'

import type { AreaGroup } from '../faceAreas'

const MARKER_RADIUS = 18
const LEFT_X = 36
const RIGHT_X = 364

type Point = [x: number, y: number]

const CALLOUTS: Partial<Record<FaceArea, { marker: Point; target: Point }>> = {
  skin: { marker: [LEFT_X, 152], target: [160, 152] },
  eyes: { marker: [LEFT_X, 214], target: [124, 230] },
  liner: { marker: [LEFT_X, 262], target: [122, 246] },
  contour: { marker: [LEFT_X, 312], target: [116, 312] },
  lips: { marker: [LEFT_X, 366], target: [170, 366] },
  hair: { marker: [RIGHT_X, 100], target: [288, 100] },
  brows: { marker: [RIGHT_X, 198], target: [296, 198] },
  highlight: { marker: [RIGHT_X, 256], target: [296, 256] },
  cheeks: { marker: [RIGHT_X, 302], target: [274, 302] },
}

type Props = { groups: AreaGroup[] }

/** The numbered markers of a FaceChart, which match the numbers of the product list. */
export function AreaCallouts({ groups }: Props) {
  return groups.map(({ area, number }) => {
    const callout = CALLOUTS[area]
    if (!callout) return null
    const [markerX, markerY] = callout.marker
    const [targetX, targetY] = callout.target

    return (
      <G key={area}>
        <Line
          x1={markerX}
          y1={markerY}
          x2={targetX}
          y2={targetY}
          stroke={colors.primary}
          strokeWidth={1.2}
        />
        <Circle
          cx={targetX}
          cy={targetY}
          r={4}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        <Circle cx={markerX} cy={markerY} r={MARKER_RADIUS} fill={colors.primary} />
        <Text
          x={markerX}
          y={markerY + 7}
          textAnchor="middle"
          fontSize={20}
          fontFamily={typeScale.bodyStrong.fontFamily}
          fill={colors.onPrimary}
        >
          {number}
        </Text>
      </G>
    )
  })
}
