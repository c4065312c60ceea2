import type { FaceColors, LookProduct } from '@/api/generated'
import type { FaceArea } from '@/api/looks'
import type { PaletteName } from '@/theme/makeupColors'

export type Region = keyof FaceColors

type AreaDetails = {
  label: string
  palette: PaletteName
  /** The area's first product colours the first entry's regions, and so on. */
  regionGroups: Region[][]
}

/** In the order in which a look lists its products. */
export const FACE_AREAS: Record<FaceArea, AreaDetails> = {
  skin: { label: 'Skin', palette: 'Skin', regionGroups: [['skin']] },
  brows: { label: 'Brows', palette: 'Neutral', regionGroups: [['brow_left', 'brow_right']] },
  eyes: {
    label: 'Eyes',
    palette: 'Neutral',
    regionGroups: [
      ['lid_left', 'lid_right'],
      ['crease_left', 'crease_right'],
    ],
  },
  liner: { label: 'Liner', palette: 'Neutral', regionGroups: [['liner_left', 'liner_right']] },
  cheeks: { label: 'Cheeks', palette: 'Rose', regionGroups: [['cheek_left', 'cheek_right']] },
  contour: {
    label: 'Contour',
    palette: 'Skin',
    regionGroups: [['contour_left', 'contour_right']],
  },
  highlight: { label: 'Highlight', palette: 'Neutral', regionGroups: [['highlight']] },
  lips: { label: 'Lips', palette: 'Rose', regionGroups: [['lip_upper', 'lip_lower']] },
  hair: { label: 'Hair', palette: 'Neutral', regionGroups: [['hair']] },
  effects: { label: 'Effects', palette: 'Effects', regionGroups: [] },
  other: { label: 'Other', palette: 'Neutral', regionGroups: [] },
}

export const AREA_NAMES = Object.keys(FACE_AREAS) as FaceArea[]

export type AreaGroup = { area: FaceArea; number: number; products: LookProduct[] }

/** The areas that have products, numbered from 1 as on the chart. */
export function groupByArea(products: LookProduct[]): AreaGroup[] {
  return AREA_NAMES.map((area) => ({
    area,
    products: products.filter((product) => product.area === area),
  }))
    .filter((group) => group.products.length > 0)
    .map((group, index) => ({ ...group, number: index + 1 }))
}

/** A null `color` clears the regions. */
export function colorRegions(colors: FaceColors, regions: Region[], color: string | null) {
  const changed = { ...colors, ...Object.fromEntries(regions.map((region) => [region, color])) }
  return Object.fromEntries(
    Object.entries(changed).filter(([, each]) => each !== null),
  ) as FaceColors
}

function getProductColors(products: LookProduct[]): FaceColors {
  const entries = groupByArea(products).flatMap((group) => {
    const colors = group.products.flatMap(({ color }) => color ?? [])
    return FACE_AREAS[group.area].regionGroups.flatMap((regions, index) =>
      regions.map((region) => [region, colors[index]]),
    )
  })
  return Object.fromEntries(entries) as FaceColors
}

/** Makes the chart follow a change of products, except where the artist chose a colour by hand. */
export function applyProductColors(
  colors: FaceColors,
  oldProducts: LookProduct[],
  newProducts: LookProduct[],
): FaceColors {
  const oldColors = getProductColors(oldProducts)
  const newColors = getProductColors(newProducts)
  return (Object.keys({ ...oldColors, ...newColors }) as Region[])
    .filter((region) => colors[region] === oldColors[region])
    .reduce((changed, region) => colorRegions(changed, [region], newColors[region] ?? null), colors)
}
