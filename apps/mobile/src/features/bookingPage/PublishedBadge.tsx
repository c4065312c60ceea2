import { Badge } from '@/components'

type Props = { isPublished: boolean }

export function PublishedBadge({ isPublished }: Props) {
  return isPublished ? (
    <Badge tone="success" icon="checkmark-circle" label="Live" />
  ) : (
    <Badge tone="neutral" icon="eye-off" label="Not published" />
  )
}
