import { useMutation } from '@tanstack/react-query'

import { useAccountQuery } from '@/api/account'
import { getErrorMessage } from '@/api/errorMessages'
import { signOutOtherDevices } from '@/api/generated'
import { ListItem, useConfirm, useToast } from '@/components'
import { formatCount } from '@/formatting/text'

function describeOtherDevices(deviceCount: number | undefined): string | null {
  if (deviceCount === undefined) return null
  if (deviceCount === 0) return 'Only this phone is signed in'
  return `Signed in on ${formatCount(deviceCount, 'other device')}`
}

export function OtherDevicesRow() {
  const accountQuery = useAccountQuery()
  const confirm = useConfirm()
  const showToast = useToast()
  const revocation = useMutation({
    mutationFn: () => signOutOtherDevices(),
    onSuccess() {
      showToast({ message: 'Other devices are signed out' })
      return accountQuery.refetch()
    },
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  })

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Sign out other devices?',
      message: 'This phone stays signed in. Every other one has to sign in again.',
      confirmLabel: 'Sign them out',
    })
    if (isConfirmed) revocation.mutate()
  }

  return (
    <ListItem
      icon="phone-portrait-outline"
      title="Sign out other devices"
      subtitle={describeOtherDevices(accountQuery.data?.other_session_count)}
      disabled={revocation.isPending}
      onPress={() => void confirmRevocation()}
    />
  )
}
