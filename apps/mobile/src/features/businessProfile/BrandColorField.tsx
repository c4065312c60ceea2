import { useState } from 'react'
import { View } from 'react-native'

import { ColorSwatch, Field, TextField, useFormField } from '@/components'
import { BRAND_COLORS } from '@/theme/brandColors'

const HEX_DIGITS_PATTERN = /^[0-9A-F]{6}$/

/** The form value is always a complete colour; unfinished text stays in the input. */
export function BrandColorField() {
  const field = useFormField<string>('brand_color')
  const selectedColor = field.value.toUpperCase()
  const [unfinishedDigits, setUnfinishedDigits] = useState<string | null>(null)

  function selectColor(color: string) {
    setUnfinishedDigits(null)
    field.setValue(color)
  }

  function changeDigits(text: string) {
    const digits = text.replace('#', '').trim().toUpperCase()
    if (HEX_DIGITS_PATTERN.test(digits)) selectColor(`#${digits}`)
    else setUnfinishedDigits(digits)
  }

  return (
    <>
      <Field label="Brand colour">
        <View
          role="radiogroup"
          aria-label="Brand colour"
          className="flex-row flex-wrap justify-between"
        >
          {BRAND_COLORS.map(({ label, color }) => (
            <ColorSwatch
              key={color}
              label={label}
              color={color}
              selected={color === selectedColor}
              onPress={() => selectColor(color)}
            />
          ))}
        </View>
      </Field>
      <TextField
        label="Or your own colour"
        prefix="#"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={7}
        value={unfinishedDigits ?? selectedColor.slice(1)}
        error={unfinishedDigits === null ? undefined : 'A colour code is 6 of 0–9 and A–F'}
        trailing={<ColorSwatch label="Selected colour" color={selectedColor} />}
        onChangeText={changeDigits}
      />
    </>
  )
}
