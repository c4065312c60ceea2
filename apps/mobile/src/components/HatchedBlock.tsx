import { useId, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'

import { colors } from '@/theme'

const TILE_SIZE = 8
// One diagonal and the two corners that continue it in the neighbouring tiles.
const TILE_PATH = 'M0 8L8 0M-1 1L1 -1M7 9L9 7'

type Props = { style?: StyleProp<ViewStyle>; className?: string; children?: ReactNode }

/** Marks time that is taken without being an appointment: buffer, travel, set-up. */
export function HatchedBlock({ style, className = '', children }: Props) {
  const patternId = `hatch${useId().replace(/\W/g, '')}`

  return (
    <View className={`overflow-hidden rounded-sm bg-hatchFill ${className}`} style={style}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} stroke={colors.hatchLine} strokeWidth={1} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {children}
    </View>
  )
}
