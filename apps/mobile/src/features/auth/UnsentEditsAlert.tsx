import { Alert } from '@/components'
import { formatCount } from '@/formatting/text'
import { useSignOut } from '@/session/useSignOut'

/** Warns a signed-in artist before a link can switch this phone to another account. */
export function UnsentEditsAlert() {
  const { unsentCount } = useSignOut()
  if (unsentCount === 0) return null

  return (
    <Alert
      tone="warning"
      message={`If this link is for another account, you’ll lose ${formatCount(unsentCount, 'change')} that this phone hasn’t synced yet.`}
    />
  )
}
