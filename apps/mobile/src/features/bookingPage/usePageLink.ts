import { useAdapters } from '@/adapters'
import { useBusiness } from '@/api/business'
import { useToast } from '@/components'

export function usePageLink() {
  const { name, page_url } = useBusiness()
  const { clipboard, sharing } = useAdapters()
  const showToast = useToast()

  return {
    displayUrl: page_url.replace(/^https?:\/\//, ''),
    copyLink: async () => {
      await clipboard.copyText(page_url)
      showToast({ message: 'Link copied' })
    },
    shareLink: () => sharing.shareText({ title: `Book with ${name}`, message: page_url }),
  }
}
