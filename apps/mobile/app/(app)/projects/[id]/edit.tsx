import { useLocalSearchParams } from 'expo-router'

import { EditProjectScreen } from '@/features/projects/EditProjectScreen'

export default function EditProjectRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditProjectScreen projectId={id} />
}
