import type { ColorName } from '@/theme'

export const buttonVariants = {
  primary: { className: 'bg-primary active:bg-primaryDark', color: 'onPrimary' },
  accent: { className: 'bg-accent active:opacity-80', color: 'primaryDark' },
  outline: {
    className: 'border border-borderButton bg-surface active:bg-primarySoft',
    color: 'primary',
  },
  tonal: { className: 'bg-primarySoft active:opacity-70', color: 'primary' },
  ghost: { className: 'active:bg-surfaceMuted', color: 'textSecondary' },
  inverse: { className: 'bg-primaryRaised active:bg-primaryDark', color: 'onPrimary' },
  destructive: {
    className: 'border border-dangerBorder bg-surface active:bg-dangerSoft',
    color: 'danger',
  },
} as const satisfies Record<string, { className: string; color: ColorName }>

export type ButtonVariant = keyof typeof buttonVariants
