import { useLocalSearchParams } from 'expo-router'

import { ProjectRatesScreen } from '@/features/rateCards/ProjectRatesScreen'

export default function ProjectRatesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ProjectRatesScreen projectId={id} />
}
