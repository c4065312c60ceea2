import { router } from 'expo-router'

import { IconButton } from './IconButton'

export type BackButtonKind = 'back' | 'close'

/** Falls back to Home when a deep link opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

type Props = { kind: BackButtonKind; onPress?: () => void }

export function BackButton({ kind, onPress = navigateBack }: Props) {
  return (
    <IconButton
      variant="inverse"
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={kind === 'back' ? 'Back' : 'Close'}
      onPress={onPress}
    />
  )
}
