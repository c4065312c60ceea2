import type { IconName } from './Icon'

export type OptionValue = string | number

export type Option<Value extends OptionValue = string> = {
  value: Value
  label: string
  subtitle?: string
  icon?: IconName
}
