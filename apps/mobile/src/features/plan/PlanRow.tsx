import { useBusiness } from '@/api/business'
import { Badge } from '@/components'
import { StudioRow } from '@/features/studio/StudioRow'

export function PlanRow() {
  const isPro = useBusiness().plan === 'pro'

  return (
    <StudioRow
      icon="sparkles-outline"
      title="Your plan"
      subtitle={isPro ? 'Unlimited clients and portfolio' : 'See your usage and what Pro adds'}
      trailing={<Badge tone={isPro ? 'accent' : 'neutral'} label={isPro ? 'Pro' : 'Free'} />}
      href="/plan"
    />
  )
}
