import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { colors } from '@/theme'

const {
  accent,
  accentBorder,
  accentSoft,
  blush,
  border,
  borderButton,
  primary,
  primarySoft,
  surface,
} = colors

const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const

// Each motif is drawn on the 100 × 130 sheet, in the sheet's coordinates.
const MOTIFS = {
  document: (
    <>
      <Path d="M16 24h36" stroke={primary} strokeWidth={6} {...lineProps} />
      <Path
        d="M16 46h38M70 46h14M16 60h28M70 60h14M16 74h34M70 74h14"
        stroke={border}
        strokeWidth={4}
        {...lineProps}
      />
      <Path d="M14 110c18-18 46-20 72-10l-4 14c-22-12-44-12-68-4z" fill={accent} />
    </>
  ),
  calendar: (
    <>
      <Path d="M0 12A12 12 0 0 1 12 0h76a12 12 0 0 1 12 12v18H0z" fill={primary} />
      <Path d="M28 -6v16M72 -6v16" stroke={accent} strokeWidth={6} {...lineProps} />
      <Path
        d="M20 52h.1M40 52h.1M60 52h.1M80 52h.1M20 78h.1M60 78h.1M80 78h.1M20 104h.1M40 104h.1M60 104h.1"
        stroke={border}
        strokeWidth={11}
        {...lineProps}
      />
      <Circle cx={40} cy={78} r={11} fill={accent} />
    </>
  ),
  clients: (
    <>
      <Circle cx={50} cy={48} r={32} fill={primarySoft} />
      <Path d="M35 46c-2-26 32-26 30 0l2 12H33z" fill={primary} />
      <Circle cx={50} cy={45} r={11} fill={accentBorder} />
      <Path d="M29 72c6-16 36-16 42 0a32 32 0 0 1-42 0z" fill={blush} />
      <Path d="M28 97h44" stroke={accent} strokeWidth={5} {...lineProps} />
      <Path d="M36 111h28" stroke={border} strokeWidth={4} {...lineProps} />
    </>
  ),
  palette: (
    <>
      <Circle cx={31} cy={28} r={14} fill={accentBorder} />
      <Circle cx={69} cy={28} r={14} fill={blush} />
      <Circle cx={31} cy={65} r={14} fill={primary} />
      <Circle cx={69} cy={65} r={14} fill={accent} />
      <Circle cx={31} cy={102} r={14} fill={borderButton} />
      <Circle cx={69} cy={102} r={14} fill={primarySoft} />
    </>
  ),
  photos: (
    <>
      <Rect x={11} y={11} width={78} height={84} rx={7} fill={primarySoft} />
      <Circle cx={68} cy={34} r={9} fill={accent} />
      <Path d="M11 82l26-32 22 26 11-11 19 19v4a7 7 0 0 1-7 7H18a7 7 0 0 1-7-7z" fill={blush} />
      <Path d="M16 112h38" stroke={primary} strokeWidth={5} {...lineProps} />
    </>
  ),
  money: (
    <>
      <Path d="M16 24h30" stroke={primary} strokeWidth={6} {...lineProps} />
      <Path d="M16 38h20" stroke={border} strokeWidth={4} {...lineProps} />
      <Rect x={15} y={86} width={18} height={28} rx={5} fill={accentBorder} />
      <Rect x={40} y={70} width={18} height={44} rx={5} fill={accent} />
      <Rect x={65} y={48} width={18} height={66} rx={5} fill={primary} />
    </>
  ),
  search: (
    <>
      <Path d="M16 104h46M16 116h28" stroke={border} strokeWidth={4} {...lineProps} />
      <Circle cx={45} cy={47} r={24} fill={primarySoft} stroke={primary} strokeWidth={5} />
      <Path d="M65 68l13 15" stroke={accent} strokeWidth={8} {...lineProps} />
    </>
  ),
  done: (
    <>
      <Circle cx={50} cy={52} r={29} fill={accentSoft} stroke={accent} strokeWidth={2} />
      <Path d="M37 53l9 9 18-20" stroke={primary} strokeWidth={6} {...lineProps} />
      <Path d="M26 99h48M36 112h28" stroke={border} strokeWidth={4} {...lineProps} />
    </>
  ),
  offline: (
    <>
      <Path
        d="M31 74a15 15 0 0 1-1-30 21 21 0 0 1 40 2 14 14 0 0 1-1 28z"
        fill={accentSoft}
        stroke={accent}
        strokeWidth={3}
      />
      <Path d="M24 26l52 58" stroke={primary} strokeWidth={5} {...lineProps} />
      <Path d="M26 102h48M36 114h28" stroke={border} strokeWidth={4} {...lineProps} />
    </>
  ),
  error: (
    <>
      <Circle cx={50} cy={52} r={29} fill={primarySoft} stroke={blush} strokeWidth={2} />
      <Path d="M50 37v18M50 67v.1" stroke={primary} strokeWidth={7} {...lineProps} />
      <Path d="M26 99h48M36 112h28" stroke={border} strokeWidth={4} {...lineProps} />
    </>
  ),
}

export type Motif = keyof typeof MOTIFS

type Props = { motif: Motif; size?: number }

export function Illustration({ motif, size = 180 }: Props) {
  return (
    <View aria-hidden>
      <Svg width={(size * 220) / 180} height={size} viewBox="0 0 220 180">
        <Circle cx={110} cy={90} r={88} fill={primarySoft} />
        <Rect
          width={100}
          height={130}
          rx={12}
          fill={accentSoft}
          stroke={accentBorder}
          transform="translate(44 36) rotate(-9)"
        />
        <G transform="translate(66 22) rotate(4)">
          <Rect width={100} height={130} rx={12} fill={surface} stroke={borderButton} />
          {MOTIFS[motif]}
        </G>
        <G transform="translate(210 38) rotate(28)">
          <Path d="M-3 3a3 3 0 0 1 6 0c3 20 4 40 2 60H-5c-2-20-1-40 2-60z" fill={primary} />
          <Path d="M-5 63H5l1 19H-6z" fill={accent} />
          <Path d="M-6 82H6c6 10 10 18 8 26-3 11-25 11-28 0-2-8 2-16 8-26z" fill={blush} />
        </G>
      </Svg>
    </View>
  )
}
