import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { ColorSwatch, Link, Text, TextField } from '@/components'
import { MAKEUP_PALETTES, type PaletteName } from '@/theme/makeupColors'

const PALETTE_NAMES = Object.keys(MAKEUP_PALETTES) as PaletteName[]
const HEX_DIGITS = /^[0-9A-F]{6}$/

function findPalette(color: string | null): PaletteName | undefined {
  return PALETTE_NAMES.find((name) =>
    Object.values(MAKEUP_PALETTES[name]).some((each) => each === color),
  )
}

type Props = {
  initialPalette: PaletteName
  value: string | null
  onChange: (color: string | null) => void
}

export function ColorPicker({ initialPalette, value, onChange }: Props) {
  const [chosenPalette, setChosenPalette] = useState<PaletteName>()
  // Null while the hex field is hidden.
  const [hexDigits, setHexDigits] = useState<string | null>(null)
  const paletteName = chosenPalette ?? findPalette(value) ?? initialPalette

  function chooseColor(color: string | null) {
    setHexDigits(null)
    onChange(color)
  }

  function changeHexDigits(text: string) {
    const digits = text
      .replace(/[^0-9a-f]/gi, '')
      .toUpperCase()
      .slice(0, 6)
    setHexDigits(digits)
    if (HEX_DIGITS.test(digits)) onChange(`#${digits}`)
  }

  return (
    <View className="gap-1">
      <View role="tablist" className="flex-row flex-wrap justify-between">
        {PALETTE_NAMES.map((name) => (
          <Pressable
            key={name}
            role="tab"
            aria-label={`${name} colours`}
            aria-selected={name === paletteName}
            onPress={() => setChosenPalette(name)}
            className={`min-h-11 min-w-11 grow items-center justify-center border-b-2 active:opacity-60 ${name === paletteName ? 'border-accent' : 'border-border'}`}
          >
            <Text
              variant="small"
              maxFontSizeMultiplier={1.2}
              weight="semibold"
              color={name === paletteName ? 'primary' : 'textSecondary'}
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-y-1 pt-2">
        {Object.entries(MAKEUP_PALETTES[paletteName]).map(([label, color]) => (
          <View key={label} className="w-[16.66%] items-center">
            <ColorSwatch
              color={color}
              label={label}
              selected={color === value}
              onPress={() => chooseColor(color)}
            />
          </View>
        ))}
      </View>
      {hexDigits !== null && (
        <TextField
          label="Hex colour"
          prefix="#"
          hint="Six digits, such as C89565."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          value={hexDigits}
          onChangeText={changeHexDigits}
        />
      )}
      <View className="flex-row justify-between">
        <Link label="Exact colour" onPress={() => setHexDigits(value?.slice(1) ?? '')} />
        {value !== null && <Link label="No colour" onPress={() => chooseColor(null)} />}
      </View>
    </View>
  )
}
