import { useCallback } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { getMessageForCode } from '@/api/errorMessages'
import { Icon, TextField, useFormField } from '@/components'
import { colors } from '@/theme'

import { MAX_SLUG_LENGTH } from './businessForm'
import { useSlugCheck } from './useSlugCheck'

type Props = { slug: string; hint: string }

export function SlugField({ slug, hint }: Props) {
  const status = useSlugCheck(slug)
  const takenError = status === 'taken' ? getMessageForCode('slug_taken') : undefined
  const validate = useCallback(
    (value: unknown) => (value === slug ? takenError : undefined),
    [slug, takenError],
  )
  const field = useFormField<string>('slug', validate)

  return (
    <TextField
      label="Page address"
      prefix="/book/"
      placeholder="your-name"
      hint={hint}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SLUG_LENGTH}
      value={field.value}
      error={takenError ?? field.error}
      trailing={
        <>
          {status === 'checking' && (
            <ActivityIndicator aria-label="Checking" size="small" color={colors.primary} />
          )}
          {status === 'available' && (
            <View accessible role="img" aria-label="Available">
              <Icon name="checkmark-circle" size={22} color="success" />
            </View>
          )}
        </>
      }
      onChangeText={(text) => field.setValue(text.toLowerCase().replace(/\s/g, '-'))}
      onBlur={field.markTouched}
    />
  )
}
