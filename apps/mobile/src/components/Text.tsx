import { createContext, useContext } from 'react'
import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native'

import {
  colors,
  fontFamilies,
  typeScale,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme'

const MAX_FONT_SCALE = 1.8

const IsNestedContext = createContext(false)

type Props = TextProps & {
  variant?: TextVariant
  color?: ColorName
  /** Selects a weight of the sans-serif family. */
  weight?: FontWeight
  /** Selects the serif italic, for one phrase of a title. */
  italic?: boolean
}

/** The factor by which to enlarge a fixed dimension that holds `Text`: from 1 to MAX_FONT_SCALE. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions()
  return Math.min(Math.max(1, fontScale), MAX_FONT_SCALE)
}

/** A nested `Text` inherits the variant and colour that it does not set. */
export function Text({ variant, color, weight, italic, style, children, ...props }: Props) {
  const isNested = useContext(IsNestedContext)

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        !isNested && { ...typeScale.body, color: colors.text },
        variant && typeScale[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        italic && { fontFamily: fontFamilies.serifItalic },
        style,
      ]}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  )
}
