import { useLocalSearchParams } from 'expo-router'

import { EditLookScreen } from '@/features/looks/editor/EditLookScreen'

export default function EditLookRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditLookScreen lookId={id} />
}
