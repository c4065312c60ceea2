import type { TextStyle } from 'react-native'

export const fontFamilies = {
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_400Regular_Italic',
  serifMedium: 'Fraunces_500Medium',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold'

const { serif, serifMedium, regular, medium, semibold } = fontFamilies

export const typeScale = {
  display: { fontFamily: serif, fontSize: 40, lineHeight: 44, letterSpacing: -0.8 },
  title1: { fontFamily: serif, fontSize: 28, lineHeight: 32, letterSpacing: -0.4 },
  title2: { fontFamily: serifMedium, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title3: { fontFamily: serifMedium, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typeScale
