export const colors = {
  primary: '#6B2737',
  primaryDark: '#521B29',
  primaryRaised: '#7D3F4D',
  primarySoft: '#F5E9EA',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#EBD5D6',
  accent: '#D4AF6A',
  accentSoft: '#F7EEDB',
  accentBorder: '#E6D2A6',
  blush: '#C98B8B',
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EDE5',
  border: '#E9E2D8',
  borderButton: '#D3BEC3',
  borderStrong: '#948785',
  text: '#2B2023',
  textSecondary: '#6C5F61',
  textDisabled: '#7F7271',
  hatchFill: '#F6F1E9',
  hatchLine: '#D9CEBE',
  scrim: '#24121885',
  success: '#1F6B43',
  successSoft: '#E3F2E8',
  warning: '#7D5200',
  warningSoft: '#FCF0D2',
  danger: '#B3261E',
  dangerSoft: '#FDEAE6',
  dangerBorder: '#E0A8A5',
  info: '#2F5480',
  infoSoft: '#E6EDF6',
  transparent: 'transparent',
} as const

export type ColorName = keyof typeof colors

export const tones = {
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  brand: { foreground: 'primary', background: 'primarySoft' },
  accent: { foreground: 'primary', background: 'accentSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof tones

export const radii = { none: 0, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, full: 999 } as const

export const sizes = { gutter: 20, cardGap: 12, headerOverlap: 72, tabBar: 56 } as const

export const cardShadow = { boxShadow: '0 4px 12px #521B290A' } as const
