import { useTemplatePreviewQuery, type TemplateContent } from '@/api/templates'
import { BottomSheet, Button, EmptyState } from '@/components'

import { ContractPreview } from '../ContractPreview'
import { FormPreview } from '../FormPreview'

type Props = { template: TemplateContent; onClose: () => void }

export function TemplatePreviewSheet({ template: { type, title, body, fields }, onClose }: Props) {
  const isContract = type === 'contract'
  const previewQuery = useTemplatePreviewQuery(isContract ? { body } : null)
  const isEmpty = isContract ? body.trim() === '' : fields.length === 0

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={title.trim() || 'Preview'}
      message={isContract ? 'With an example client and booking.' : 'As your client will see it.'}
      footer={<Button variant="outline" label="Close preview" onPress={onClose} />}
    >
      {isEmpty && <EmptyState compact motif="document" title="Nothing to preview yet" />}
      {!isEmpty && isContract && <ContractPreview query={previewQuery} />}
      {!isEmpty && !isContract && <FormPreview fields={fields} />}
    </BottomSheet>
  )
}
