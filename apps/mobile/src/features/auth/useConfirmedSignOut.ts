import { useConfirm } from '@/components'
import { formatCount } from '@/formatting/text'
import { useSignOut } from '@/session/useSignOut'

export function useConfirmedSignOut(): () => Promise<void> {
  const { unsentCount, signOut } = useSignOut()
  const confirm = useConfirm()
  const unsentWarning = {
    title: 'Sign out and lose unsynced work?',
    message: `Not synced yet: ${formatCount(unsentCount, 'edit or upload', 'edits and uploads')}. Signing out erases everything that is only on this phone. To keep it, go online and let it sync first.`,
    confirmLabel: 'Erase and sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  }
  const question = {
    title: 'Sign out?',
    message: 'Everything is synced, and will be here when you sign back in.',
    confirmLabel: 'Sign out',
  }

  return async () => {
    if (await confirm(unsentCount > 0 ? unsentWarning : question)) await signOut()
  }
}
