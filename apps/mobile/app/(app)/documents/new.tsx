import { useLocalSearchParams } from 'expo-router'

import { NewDocumentScreen } from '@/features/documents/editor/NewDocumentScreen'

export default function NewDocumentRoute() {
  return <NewDocumentScreen params={useLocalSearchParams()} />
}
