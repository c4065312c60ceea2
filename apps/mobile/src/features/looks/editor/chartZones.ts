import type { PaletteName } from '@/theme/makeupColors'

import type { Region } from '../faceAreas'

/** In the coordinates of the chart's paths. */
export type Box = [x: number, y: number, width: number, height: number]

export type Zone = {
  label: string
  palette: PaletteName
  regions: Region[]
  /** Names the regions of a zone whose two halves can be coloured apart. */
  sideLabels?: [string, string]
  touchBoxes: Box[]
}

const CHART_WIDTH = 400
// The chart faces the artist, so its left is the person's right.
const SIDE_LABELS: Zone['sideLabels'] = ['Their right', 'Their left']

function mirrorBox([x, y, width, height]: Box): Box[] {
  return [
    [x, y, width, height],
    [CHART_WIDTH - x - width, y, width, height],
  ]
}

/** Where touch boxes overlap, the later zone wins. */
export const CHART_ZONES = {
  skin: { label: 'Skin', palette: 'Skin', regions: ['skin'], touchBoxes: [[90, 110, 220, 410]] },
  brows: {
    label: 'Brows',
    palette: 'Neutral',
    regions: ['brow_left', 'brow_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([94, 168, 90, 40]),
  },
  crease: {
    label: 'Crease',
    palette: 'Neutral',
    regions: ['crease_left', 'crease_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([94, 206, 90, 17]),
  },
  lids: {
    label: 'Lids',
    palette: 'Neutral',
    regions: ['lid_left', 'lid_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([94, 223, 90, 23]),
  },
  liner: {
    label: 'Liner',
    palette: 'Neutral',
    regions: ['liner_left', 'liner_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([94, 246, 90, 20]),
  },
  cheeks: {
    label: 'Cheeks',
    palette: 'Rose',
    regions: ['cheek_left', 'cheek_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([94, 266, 76, 44]),
  },
  contour: {
    label: 'Contour',
    palette: 'Skin',
    regions: ['contour_left', 'contour_right'],
    sideLabels: SIDE_LABELS,
    touchBoxes: mirrorBox([88, 310, 60, 40]),
  },
  highlight: {
    label: 'Highlight',
    palette: 'Neutral',
    regions: ['highlight'],
    touchBoxes: [[184, 226, 32, 88]],
  },
  lips: {
    label: 'Lips',
    palette: 'Rose',
    regions: ['lip_upper', 'lip_lower'],
    sideLabels: ['Upper', 'Lower'],
    touchBoxes: [[150, 326, 100, 62]],
  },
  hair: { label: 'Hair', palette: 'Neutral', regions: ['hair'], touchBoxes: [[70, 30, 260, 80]] },
} satisfies Record<string, Zone>

export type ZoneName = keyof typeof CHART_ZONES
