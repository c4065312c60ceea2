import { getErrorMessage } from '@/api/errorMessages'
import { Alert } from '@/components'

type Props = { error: Error | null }

export function ErrorAlert({ error }: Props) {
  return error && <Alert message={getErrorMessage(error)} />
}
