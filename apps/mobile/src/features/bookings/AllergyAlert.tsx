import { Alert } from '@/components'

type Props = { allergies: string }

export function AllergyAlert({ allergies }: Props) {
  if (!allergies.trim()) return null
  return <Alert title="Allergy:" message={allergies.trim()} />
}
