import type { ComponentProps } from 'react'
import { z } from 'zod'

import { FormTextField } from '@/components'

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 200

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'That doesn’t look like an email' }))

export const currentPasswordSchema = z.string().min(1, 'Enter your password')

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)

type Props = Partial<ComponentProps<typeof FormTextField>>

export function EmailField(props: Props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      {...props}
    />
  )
}

export function CurrentPasswordField(props: Props) {
  return (
    <FormTextField
      secureTextEntry
      name="password"
      label="Password"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      {...props}
    />
  )
}

export function NewPasswordField(props: Props) {
  return (
    <CurrentPasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...props}
    />
  )
}
