import { useMemo, type Ref } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'

import { colors } from '@/theme'

const QUIET_ZONE_MODULES = 4

type Props = { value: string; label: string; size?: number; svgRef?: Ref<Svg> }

export function QrCode({ value, label, size = 240, svgRef }: Props) {
  const { moduleCount, path } = useMemo(() => {
    const { data } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULES })
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    return { moduleCount: data.length, path: squares.join('') }
  }, [value])

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-lg"
    >
      <Svg ref={svgRef} width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} fill={colors.surface} />
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  )
}
