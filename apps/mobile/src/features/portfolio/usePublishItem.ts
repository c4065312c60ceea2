import { z } from 'zod'

import { hasErrorCode } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import { usePublishPortfolioItem } from '@/api/portfolio'
import { useConfirm, useToast } from '@/components'

const clientNamesSchema = z.array(z.string())

/** Publishes an item, asking the artist to confirm consent where none is on record. */
export function usePublishItem() {
  const { mutateAsync, isPending } = usePublishPortfolioItem()
  const confirm = useConfirm()
  const showToast = useToast()

  function confirmConsent(clientNames: string[]): Promise<boolean> {
    return confirm({
      icon: 'shield-checkmark-outline',
      title: `Did ${clientNames.join(' and ')} agree?`,
      message:
        'Anyone with your booking link will see this photo. Publish it only with their permission. Their name is not shown.',
      confirmLabel: 'I have their consent',
      cancelLabel: 'Keep private',
    })
  }

  /** Resolves to whether the item was published. It shows its own errors. */
  async function publishItem(id: string, isConsentConfirmed = false): Promise<boolean> {
    try {
      await mutateAsync({ id, isConsentConfirmed })
      return true
    } catch (error) {
      if (hasErrorCode(error, 'consent_required')) {
        const clientNames = clientNamesSchema.parse(error.details.client_names)
        return (await confirmConsent(clientNames)) && publishItem(id, true)
      }
      showToast({ tone: 'danger', message: getErrorMessage(error) })
      return false
    }
  }

  return { publishItem, isPublishing: isPending }
}
