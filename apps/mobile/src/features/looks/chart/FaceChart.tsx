import { memo, useId, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg'

import type { FaceColors } from '@/api/generated'
import { FACE_CHART_COLORS } from '@/theme/makeupColors'

import type { Region } from '../faceAreas'
import { LINE_ART, REGION_PATHS } from './facePaths'

export const VIEW_BOXES = {
  portrait: { x: 0, y: 20, width: 400, height: 500 },
  bust: { x: 62, y: 20, width: 276, height: 500 },
  face: { x: 60, y: 120, width: 280, height: 320 },
}

type Layer = {
  paths: (keyof typeof REGION_PATHS)[]
  blankColor: string
  blankOpacity?: number
  /** The colour's opacity at the centre and at the edge of the path. */
  opacities: [number, number]
  /** Skin shows through the layer, so its blank colour is drawn only on uncoloured skin. */
  isSheer?: boolean
  isOutlined?: boolean
}

const { ink, paper, hair, shadow, blush, highlight, lip } = FACE_CHART_COLORS

/** From back to front. The server draws the same chart in templates/pdf/face_chart.svg. */
const LAYERS: Layer[] = [
  { paths: ['neck', 'ears'], blankColor: paper, opacities: [0.94, 0.94] },
  { paths: ['skin'], blankColor: paper, opacities: [0.84, 0.94] },
  {
    paths: ['contour_left', 'contour_right'],
    blankColor: shadow,
    opacities: [0.6, 0.1],
    isSheer: true,
  },
  { paths: ['cheek_left', 'cheek_right'], blankColor: blush, opacities: [0.75, 0], isSheer: true },
  { paths: ['highlight'], blankColor: highlight, opacities: [0.7, 0.7], isSheer: true },
  {
    paths: ['crease_left', 'crease_right'],
    blankColor: shadow,
    opacities: [0.85, 0.1],
    isSheer: true,
  },
  { paths: ['lid_left', 'lid_right'], blankColor: blush, opacities: [0.7, 1], isSheer: true },
  {
    paths: ['brow_left', 'brow_right'],
    blankColor: ink,
    blankOpacity: 0.3,
    opacities: [0.85, 0.85],
  },
  { paths: ['liner_left', 'liner_right'], blankColor: ink, opacities: [1, 1] },
  {
    paths: ['lip_upper', 'lip_lower'],
    blankColor: lip,
    blankOpacity: 0.25,
    opacities: [0.85, 1],
    isOutlined: true,
  },
  { paths: ['hair'], blankColor: hair, opacities: [0.55, 0.7] },
]

const LineArt = memo(function LineArt() {
  return LINE_ART.map(({ id, path, opacity }) => (
    <Path key={id} d={path} fill={ink} fillOpacity={opacity} />
  ))
})

type LayerProps = { layer: Layer; name: Layer['paths'][number]; colors: FaceColors }

function RegionLayer({ layer, name, colors }: LayerProps) {
  // Ids are global in a document, and url() cannot hold the punctuation that useId adds.
  const gradientId = `face${useId().replace(/\W/g, '')}`
  const region: Region = name === 'neck' || name === 'ears' ? 'skin' : name
  const color = colors[region]
  const path = REGION_PATHS[name]
  const [centerOpacity, edgeOpacity] = layer.opacities

  return (
    <G>
      {!(layer.isSheer && colors.skin) && (
        <Path d={path} fill={layer.blankColor} fillOpacity={layer.blankOpacity ?? 1} />
      )}
      {color !== undefined && (
        <>
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
              <Stop offset={0.2} stopColor={color} stopOpacity={centerOpacity} />
              <Stop offset={1} stopColor={color} stopOpacity={edgeOpacity} />
            </RadialGradient>
          </Defs>
          <Path d={path} fill={`url(#${gradientId})`} />
        </>
      )}
      {layer.isOutlined && <Path d={path} fill="none" stroke={ink} strokeWidth={0.55} />}
    </G>
  )
}

type Props = {
  colors: FaceColors
  crop?: keyof typeof VIEW_BOXES
  /** SVG elements to draw over the face, in the coordinates of its paths. */
  children?: ReactNode
}

/** As wide as its parent. Screen readers skip it: the products beside it say the same. */
export function FaceChart({ colors, crop = 'portrait', children }: Props) {
  const { x, y, width, height } = VIEW_BOXES[crop]

  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {LAYERS.flatMap((layer) =>
          layer.paths.map((name) => (
            <RegionLayer key={name} layer={layer} name={name} colors={colors} />
          )),
        )}
        <LineArt />
        {children}
      </Svg>
    </View>
  )
}
