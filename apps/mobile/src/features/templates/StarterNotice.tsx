import { Alert } from '@/components'

export function StarterNotice() {
  return (
    <Alert
      tone="info"
      title="A starting point, not legal advice."
      message="Make the wording yours, and check it against the law where you work."
    />
  )
}
