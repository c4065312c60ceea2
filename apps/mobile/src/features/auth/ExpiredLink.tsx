import { EmptyState } from '@/components'

type Props = { onLeave: () => void }

export function ExpiredLink({ onLeave }: Props) {
  return (
    <EmptyState
      motif="error"
      title="This link has expired"
      message="A link works once, for 15 minutes. Ask for a new one, then open the newest email."
      action={{ label: 'Go back', onPress: onLeave }}
    />
  )
}
