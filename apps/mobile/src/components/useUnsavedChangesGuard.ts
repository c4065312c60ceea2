import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'

import { navigateBack } from './BackButton'
import { useConfirm } from './ConfirmationProvider'

/** Returns a function that asks whether to drop unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm()

  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    })
}

type UnsavedChangesGuard = {
  /** Runs `navigate` (by default, back) without the confirmation. Call it after a save. */
  leaveScreen: (navigate?: () => void) => void
}

/** Asks for confirmation when a button, gesture or Android back would remove a dirty screen. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isBypassed = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isBypassed.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return {
    leaveScreen(navigate = navigateBack) {
      isBypassed.current = true
      navigate()
    },
  }
}
